import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    certain: `
      (tight|impossible|unrealistic|insane|crazy|brutal|hard|aggressive|ridiculous|looming|unreasonable|
        constant|short|strict|urgent) (deadline|timeline|turnaround|timeframe)
      (miss|blow|chase|race|rush|stress|panic|worry|anxious|dread|behind|past|against|pressure|drown|
        struggle) ~4 (deadline|due date|cutoff|sla)
      deadline ~4 (loom|approach|pressure|stress|crunch|hell|kill|close|creep|slip|missed|tight|pile|near|
        unrealistic|impossible|insane|today|tonight|tomorrow)
      (@many|two|2) deadlines, (on|under) [a] deadline, deadline (day|week)
      (@not|@cant|no way) ~4 (make|hit|meet) ~2 (deadline|date|cutoff|launch)
      (deadline|date|inspection|@task) ~3 (move|bring|pull|bump) (up|forward|earlier)
      (move|bring|pull|bump) ~2 (deadline|date|inspection|launch|release|go live|opening) (up|forward|earlier)
      (race|against|beat) the clock, race against time, down to the wire, under the gun
      crunch (time|mode|week), time (pressure|crunch), behind schedule
      (rush|scramble|race|sprint|hurry) to (finish|submit|hit|deliver|ship|file|complete|close|wrap)
      (want|need) it [done] yesterday, (deadline|due date) ~2 (is|was) @soon, (against|up against) it for
      eleventh hour, (squeak|scrape) (in|it in|under), under the wire
      (unrealistic|impossible|aggressive|tight) (schedule|dates|delivery dates)
      unrealistic ~1 (time|estimates)`,
    likely: `
      run out of time, time be running out, clock [be] ticking, cut it (close|fine)
      @task ~2 (overdue|past due), rush (job|order)
      (@not|no way) ~6 (finish|done|ready|make it) (in time|on time|by)
      only [have|got] @count (hour|day) (to|left|until|for)
      (minute|second) to spare, (beg|ask) ~3 extension
      (@task|delivery) ~2 @count (day|week|hour) (late|overdue|behind)
      @count (day|week) behind (on|with)
      (not|never) (gonna|going to) (make it|finish|be ready|be done)
      nowhere near (ready|done|finished)
      miss the ~2 (cutoff|cut off|window|slot|collection|submission|filing date)
      @count (second|minute) (on the clock|before the cutoff|before it closed|before the deadline|
        before the portal)
      (knock|take|cut|shave|chop) ~1 (week|fortnight|month|day) off the (programme|program|schedule|timeline|
        deadline)
      (too little|not enough|never enough|no) time to (complete|finish|deliver)
      (date|deadline) @not (changing|moving|move|budge), (needed|wanted|due) (asap|yesterday)
      (on|against) deadline
      due (at|by|in) ~3 [$] (its|it be) [now|already] (#|@many)
      due [at|by] # (=am|pm) $ ##
      (moved|pulled|bumped|brought) the ~2 (up|forward) (to|by)
      (want|need) ~6 @soon [now] instead of @soon, if we miss the ~1 (they|we|its)
      (doors open|service starts|curtain up|kick off|guests arrive|we open|we go live|
        on air) in @count (minute|hour) and
      (badly|way|miles|seriously|hopelessly|so far) behind ... (by|due|@soon)
      ^ [only|just] @count (day|hour|h) to (write|do|finish|build|prepare|deliver|turn around|get|fix|mark|
        pull|edit|make)
      (clock|time) [be] against (us|me), @not (gonna|going to) (hit|make|meet) @soon
      (overdue|late) (on|with) (@count|my|the) @task
      (racing|rushing|scrambling|hurrying|sprinting) to get ~3 (out|in|done|ready|finished|over|off)
      with @count (minute|second) (left|to go) $, want ~3 (today|tonight|tomorrow) now
      (everything|everythings|all|@many things) [be] due
      (has|have|got) to (ship|go out|be done|be in|be finished|be ready|be submitted|go live) (today|tonight|
        tomorrow|by)
      (sweating|stressing|panicking|fretting|freaking out) (over|about) ~2 (submission|launch|handover|
        delivery|release|filing|go live)
      (timeline|schedule|window|turnaround|lead time) ~2 (cut|halved|shortened|squeezed|compressed|slashed)
      up against it
      (miss|blow|slip|bust) (the|our|another) (date|launch date|delivery date|milestone|ship date|
        release date)
      no (slack|float|buffer|wiggle room) [left] in the (schedule|programme|timeline|plan)
      (pressed|pushed|strapped) for time, short (on|of) time, time crunch
      (has|have|got) to be *ed (today|tonight|by) ~2 or (it|we|they|else|the)
      ^ @count (hour|minute|day) (until|to go until|before) (the|we|doors|launch) ~2 and`,
    concepts: {
      dueDate: `
        (deadline|due|cutoff|cut off|overdue|sla|code freeze|countdown|time limit|turnaround)
        (by|before) [the] (@soon|#|@many|close|opening|service|doors|lunch|end of)
        (have|got|give me|give us) until
        (close|shut|open|=leaves|=leaving|launch|ship|start|arrive|land|come|air|expire|lapse|lock|sail|
          collect|publish|print|begin|visit|doors|pickup|go in|go out|go live|go to print|go to press|run out|
          sit down|move in|kick off|fly out|be here|be back) [be] [at|on|in|by|this|next] (@soon|#|
          @count minute|@count hour|@count day)
        (@task|inspection|inspector|opening|hearing|=trial|wedding|event|exam|show|handover|close|auditors|
          ofsted|court|service|board|viva|conference|premiere|pour|collection|truck|lorry|courier|
          parents evening|moderation) [be|s] [at|on|by|for|this] (@soon|at #)
        @count [more|working|business] (minute|hour|day|week|sleep|night) (left|away|out|to go|until|before|
          to|notice|from)
        (in|only|leave me|leave us|that leave|within|down to) @count [working] (minute|hour|day)
        (want|need|promise|expect) ~4 (@soon|same day|overnight)
        t minus, (month|year|quarter) end, last day (to|of the month|of the quarter|for)
        (@task|inspection|opening|hearing|event|handover|show|exam|wedding) [be] in @count (hour|day|week)
        (penalties|penalty clause|late fee|liquidated damages)
        (collect|pick up|want|need|expect|sail|=goes) ~4 (at #|at @many|in @count minute|in @count hour)
        (collects|picks up|coming for) ~3 @soon, (have|has|got|need) to (go|be) ~2 @soon
        (sprint|quarter|month|window|offer) (end|close) @soon
        (meant|supposed) to (hand|send|submit|deliver|file|ship|finish|be in|be done) ~4 (yesterday|last week|
          monday|friday|ago)
        (expire|lapse|close|run out) (this|next|on) @soon, (held|holding|hold) ~2 until (#|@many)
        its (#|ten|twenty|quarter|half) (past|to) (#|@many)
        (vessel|flight|post|bank|payroll|print|order|filing) (cutoff|cut off)
        (pickup|collection|delivery|drop off) [be] (at|to) #
        (funeral|ceremony|shoot|gig|flight|sale|auction|party|banquet|performance|curtain|inspections|
          deadlines|demos|handovers|hearings) [be] (at #|@soon|first thing|up in)
        promised (it|them|her|him) (for|by) @soon
        must (drop|go|ship|be in|be out|land|leave|print) [out|on|by] @soon
        (has|have) to be (with|in|at|on|out|done|ready) ~3 by
        (theyre|they are|inspectors|auditors) (in|here|coming) @soon
        (truck|lorry|crane|courier|van|concrete|inspector|printer|venue) [be] booked for`,
      unfinished: `
        (@not|barely|nothing|none|hardly|nowhere near|yet to) ~2 (start|ready|done|finish|write|draw|build|
          touch|print|pack|open|begin|close|in $|dry|work|test|rehearse|halfway|look at|compile|balance)
        still (on|have|got|need|no|not|havent|isnt|doesnt|missing|in|a|half|#|@many|*ing)
        still ~2 (blank|empty|to do|to go|in pieces|in bits|wet|raw|broken|frozen|failing)
        (untouched|unfinished|unwritten|unmarked|unstarted|unread|unedited|untested|blank|outline|behind)
        half (done|built|written|finished|the|of it|a)
        (only|just) [have|got|done|on|at|written] (half|page|slide|chapter|a title|the title|a third)
        (done|written|finished|marked|on|at) ~1 # (of|out of) #
        (#|@many) ~2 (to go|left|short|to do|to write|to mark|outstanding)
        (im|i am|=were) (on|at) (page|slide|number|chapter|#)
        (have|ive) [got|written|done] (a title|nothing|one|two|zero|#)
        (left|yet) to, # % (done|there|complete), in (bits|pieces)
        (miles|way|nowhere|far) (off|behind|near|from done|from ready)
        (one|two|1|2) (sentence|paragraph|slide|page|bullet) $
        (bullet points|placeholder|skeleton|shoebox), no ~2 yet
        (on the bench|a disaster|a mess|a shambles|in a heap|a hole in)
        # ~1 (open|outstanding|remaining)
        (half|none|nothing|barely|@not|only one|only two) *ed
        ## ~1 to go
        (i have|ive got|got|have) (a|one|the) (headline|title|intro|heading|first line|sketch|cover|outline)
        still in ~1 (buckets|boxes|the box|the van|draft|my head|primer)
        @not (hung|made|cut|set|sent|laid|shot|booked)
        (page|episode|chapter|room|slide|file|number) # of #
        (its|it be) (# $|monday night|tuesday night|wednesday night|thursday night|sunday night)
        i have no`,
      haste: `
        (rush|scramble|race|sprinting|hurry|frantic|frantically|furiously|dash|cram|hustle|scrambling|
          speedrun|hounding|chasing me|breathing down|pressure|tight|crunch)
        like (mad|crazy|hell|a maniac|a madman|a lunatic|the wind)
        (flat out|full tilt|go go go|last minute|head down|heads down|all hands on deck|cut corners|
          as fast as|no time|no way|no chance|not happening|not moving|wont move|wont budge|touch and go|
          be close|a miracle|the clock|every minute|counting)
        (skip|no) lunch, (=ran|=running) (between|around|all), (type|work|go|write|move|sew|pack) faster
        like (a demon|a man possessed|a woman possessed|a loon|a headless|headless|fury)
        running (round|around|about)
        (hammering|bashing|banging|churning|cranking|smashing|firing) (out|through)
        (never|not) ~2 so fast, (so|that) fast, at (top|full|double|breakneck) speed, against the
        counting (days|hours|the days|the hours), no idea how
        (come what may|no matter what|hell or high water|somehow $)`,
      movedEarlier: `
        (=moved|bring|pull|bump|=dragged|=shifted) ~3 (forward|up by|up a|up to|up two|earlier|in by)
        (want|need|come|arrive|due) ~3 @count (hour|day|week) (early|earlier|sooner)
        now (due|want it|need it), half the time
        (shorten|halve|compress|squeeze) ~2 (timeline|schedule|window)
        (=moved|=changed|brought) [the] (pickup|collection|delivery|deadline|handover|launch|hearing|
          inspection) to (# =am|today|tomorrow|tonight|this)`,
    },
    exceptions: `
      (deadline|due date) ~3 (extend|relax|pushed back|moved back|pushed out|postponed|lifted)
      due to, (rent|baby|bill) ~2 due, (lunch|dinner|morning) rush, rush hour
      (deadline|due) ... (plenty of time|loads of time|lots of time|no rush|no stress|on track|breathing room|
        already done|relaxed|no panic|no pressure|ages away)
      (ahead of|before|met|hit) ~1 deadline
      (move|moving|going|look|looking) forward (with|to the|on|$)
      (done|finished|submitted|home|out|sent|filed|cleared|left|wrapped up) (by|before) (@soon|#|@many|lunch)
      @soon ... (plenty of time|loads of time|no rush|no stress|all set|all ready|already done)
      by # (months|years|%), (extended|up|down|out|off|short) by #`,
  },

  overload: {
    certain: `
      (swamped|overworked|overstretched|understaffed|shorthanded|undermanned|inundated|overwork|understaffing)
      @im (overloaded|slammed), snowed under, (short|under) (staffed|handed), over worked, work overload
      (too|so) much (=work|to do|on my plate|paperwork|admin|marking|grading)
      too much on $, (a lot|more|enough) on my plate, too (much|many) for (one|two|just)
      too many (@task|@unit|hat|responsibility|things to do|things at once|plates)
      (drown|bury) (in|under) ~2 (@task|@unit|=work|admin)
      up to my (eyes|ears|neck|eyeballs), (spread|stretch) ~2 thin, (rushed|run) off my feet
      skeleton (crew|staff), staff shortage, one of me, only have two hands
      (heavy|huge|insane|crazy|impossible|unmanageable|massive|ridiculous|unrealistic|excessive|high|double|
        brutal|overwhelming) (workload|caseload|work load)
      (do|cover|carry|juggle) ~1 (two|2|@many) [peoples|different] (jobs|roles|=work|desks|sections|wards|
        routes|stations|classes|projects)
      (=work|job|workload) of (two|2|@many)
      on top of (mine|my own|my usual|my normal|my regular|my actual)
      (as well as|plus) (mine|my own), not enough (hours in|hands|staff|of me|of us)
      (list|inbox|queue|backlog|pile|=work|tickets|orders|tasks|emails|requests|paperwork) ~3 (pile up|piling|
        stack up|keep growing|keep coming|never end|endless|overflowing|out of control|get longer|only grow|
        doubled)
      (mountain|avalanche|flood|tsunami) of ~1 (@task|@unit|=work|admin)
      (workload|caseload|work load) ~3 (heavy|huge|insane|crazy|impossible|unmanageable|ridiculous|too|double|
        triple|overwhelming|unreal|brutal|killing|increase|unsustainable)
      (lack of|not enough|short of|short on) (staff|people|hands|nurses|manpower|bodies)
      bite off more, (plate|hands) ~2 (full|overflowing)
      (do|doing) (everyones|everybodys|three peoples|two peoples) (job|work)
      (my|the) (list|backlog|inbox) (has|have) (a|its own) (list|backlog|inbox)
      @cant see (my|the) (desk|floor|bench|counter) for
      more =work than (you|i|we|anyone|one person) (can|could)
      (responsibilities|duties) ~1 (doubled|tripled|keep growing)
      (crazy|insanely|ridiculously|stupidly|unbelievably) busy
      stretched to ~1 (limit|breaking)
      juggle (multiple|too many|so many) ~1 (tasks|projects|roles)
      too many (balls|irons|fires|priorities|demands|things on|things going)
      (=work|job|workload) of (a whole|an entire|a full|several|multiple) ~1`,
    likely: `
      (overwhelmed|overloaded|drowning)
      @cant (keep up|keep on top|get through it all|get round|get to them all|fit it all|do it all)
      head above water, (at|over|beyond) capacity, in the weeds
      (@not|no) ~3 (time|chance) to [even] (eat|pee|breathe|sit)
      (run|cover|work|handle|do|have) the (whole|entire) ~2 (alone|solo|myself|on my own)
      (dump|pile) ~4 on (me|my desk|my plate), no backfill
      (inherit|absorb) ~3 (workload|caseload|accounts|duties)
      more ~2 than (i|we|one person|anyone) (can|could), (spin|drop) ~2 plates, wear ~2 hats
      (come|arrive|grow|land|pile) ~1 faster than, every ~2 i ~2 [$] ~1 @count more
      @count @staff (down|short|out|off|called), (down|short) @count @staff
      (on|doing|covering|running) ~1 and ~1 and ~1 (tonight|today|at once|alone|all)
      (need|wish i had|grow) ~2 (clone|more hands|more arms|eight arms|six arms)
      (two|three|@many) places at once, firehose, whack a mole, pulled in (every|all) direction
      (bail|empty) ~3 (teaspoon|thimble|spoon)
      more than (i|we|one person|anyone) (can|could) (get|do|handle|manage|cope|carry|keep|finish|possibly)
      (every|each|for every) ~2 i (close|finish|clear|answer|do|tick off) ~3 (two|2|@many)
      (im|i am) the (whole|entire|only) ~1 (department|team|office|function)
      @their (job|work|role|caseload|desk) be ~2 (my job|mine)
      @many peoples (inboxes|jobs|work|workloads|caseloads)
      @count @occupation (down|short), (say|said) yes to (everything|too)
      @not fit (in|into) (a|one|the) (day|shift|week)
      (triple|double|twice|three times|more than|past|beyond) what (one|two|three|#|a|i|we|any) ~1 (can|could)
      (arrive|come|coming in|pile up|stack up|land) faster than
      (meant|supposed) to (have|be) (#|@many) ~3 [$] (we had|there were|we have|theres|=were) (#|one|two|
        three)
      (added|given|gave me|landed with) ~5 to my (round|route|list|caseload|patch|area|plate|load)
      covering ~2 $ ~2 and
      (queue|inbox|count|backlog) ~3 (climbs|climbing|grows|growing|rising|breeding|multiplying)
      @cant (get|stay) on top of
      (inbox|backlog|queue|unread|caseload) [be] [now|back] (at|up to|hit|over) ##
      (fighting|putting out) fires, ## unread
      (never ending|endless|bottomless|growing|huge|massive|towering) (pile|stack|list|queue|backlog|stream|
        mountain) of
      @cant (breathe|move) for (@task|@unit|=work), (come|coming|arrive) [in] (quicker|faster) than
      keep (adding|piling on|giving me|handing me|loading me) (more|things|stuff|and|@task|=work)
      ## (kids|children|patients|residents|beds|tables|rooms) [$] (no|and no|with no|without a|one) (ta|aide|
        help|support|cover|@occupation)
      (all|everything) (landed|fallen|falls|lands|dumped|falling) on me
      (more|so much|too much) on (than|at the moment|right now|this week)
      (maxed out|at full stretch|no bandwidth|out of bandwidth)
      (round|route|list|patch|caseload|class|quota|target) [has|have] (doubled|tripled)
      every (appointment|slot|bed|table) [be] (double booked|triple booked)
      (lunch|dinner|breakfast|cooking|catering) for ## with (two|one|three|#)`,
    concepts: {
      volume: `
        ## ~2 (@unit|@task|unread|behind|check in|cage|item|thing|people|children|women|dog|car|load|drink|
          meal|line|tab|chat|lead|candidate|vacancy|scan|test|prescription|page|word|flat|house|property|acre|
          query|enquiry|voicemail|message|deep|waiting|to do|to mark|to get through)
        (inbox|queue|list|ratio|caseload|backlog|board|census) ~3 ##
        (@many|thirteen|fourteen|sixteen|eighteen|thirty|forty|fifty|sixty|hundred|hundreds of|
          thousand) ~1 (@unit|project|site|admission|cage|aisle|ward|floor|section|station|machine|role|
          campaign|launch|brief|audit|matter|event|women|thing|task|ticket|report|hat|chat|line|subject|prep)
        (too|so) (many|much)
        (workload|caseload|work load|backlog|to do list|todo list|in tray)
        (pile|stack|mountain|heap|tower|wall|wave|flood|tons|loads) of
        (out the door|round the block|around the block|to the floor|to the ceiling|to the roof|
          in the corridor|every bed|every table|every bay|full house|fully booked|double booked|triple booked|
          overbooked)
        (slammed|rammed|heaving|packed|overflowing|piling|stacked|backed up)
        (whole|entire) (ward|floor|store|shop|restaurant|department|building|unit|wing|region|section|kitchen|
          bar)
        (both|two|2) (wards|classes|routes|rounds|sections|desks|jobs|lines|tills|floors|sites|caseloads|
          stations|teams|companies|lists|clinics|runs)
        ## [open|live|active] (role|vacancy|position|module|investigation|property|learner|trainee|tenancy)
        (i have|ive got|im on|im at|im carrying|i had|mine is|mines) ## $
        ## (animals|pets|pupils|learners|cars|trays|reports|applicants)
        queue (to|out|down|round)
        ## [more|new|open|unprocessed|outstanding|urgent] *s (to|in|on|waiting|booked|today|and|for|due|$)
        (#|@many) *s (booked|waiting|open|queued|outstanding|on the go)
        (fridge|rack|tray|shelf|yard|diary|book|list|ward|waiting room|bay|board|rail|screen) be (full|
          overflowing)
        (in|on) every (room|chair|surface|bench|ramp)
        (orders|bookings|referrals|admissions|cases|volume|demand|calls) [be|have] (triple|tripled|double|
          doubled|through the roof|exploded|up #)
        @many (emergencies|heads|ramps|pans|screens|phones|tills|counters)
        (#|@many) *s (to|on one|in one|at once)
        (jobs|calls|orders|tickets|patients|planes|trucks) (stacking|queuing|backing up|banked up|piling)
        back to back (patients|clients|appointments|classes|lessons|jobs|customers|deliveries)
        ## ~1 *s on my (sheet|list|round|board|desk)`,
      understaffing: `
        (call out|call in sick|call off|ring in sick|off sick|out sick|no show|never replaced|not replaced|
          vacancy|unfilled|maternity|mat leave|no cover|no agency|no relief|no float|no help|no backup)
        (by myself|on my own|to myself|alone|solo|single handed|singlehanded|one person|just me|only me|
          me and one)
        (@occupation|@peer|people|staff|two|three|#|both|half|everyone) [be|have] (off|out|sick|quit|left|
          away|resigned|down|short) (and|so|$|today|again|this|sick|with)
        (only|just|with|for|and|between) (one|two|1|2|three|3|four|4) (@staff|@occupation|of us|till|on $|
          on the floor)
        the only (one|@occupation|person), @not (replace|backfill|hire|turn up|show up)
        @nobody (else|to cover|to help), @nobody replace, ^ one (@occupation|@staff|till) $
        (im|i be|i am) the only ~1 (who|in|on|here|left|today|$)
        since ~3 (left|quit|resigned|retired|went on), the other ~1 (off|out|sick|away|quit)
        ^ (two|2|three|3) (@occupation|@staff) $, (=were|we are) the only ~1
        (half a|half the|a skeleton) (team|crew|staff)`,
      extraWork: `
        (another|extra|additional|more) ~1 (@task|@unit|=work|duty|responsibility|route|round)
        (@many|two|2|#) more
        (add|allocate|assign|dump|hand|give|land|pile|load|lumber|saddle) ~3 (more|another|extra|on me|to me|
          to my|with)
        (on top|as well as|at once|at the same time|simultaneously|all mine|also mine|now mine|plus my|
          and mine|and my own)
        (juggle|spinning|=covering|inherit|absorb|multitask)
        (@their|everyones|both) ~1 (@unit|=work|workload|list|route|round|section|share|load) (too|as well|
          and|on|to|be mine|go to me|come to me)
        (keep|still) (coming|arriving|adding|growing|printing)
        (doubled|tripled|twice the|double the|triple the), (leave|left) me [with] (#|@many)
        (i|im) [be] (also|now also) the, plus ~4 plus
        (squeeze|cram|shoehorn|fit|slot|book) in (#|another|two|@many|more)
        plus (#|@many|two), # (extra|more)
        (got|been) (handed|given|assigned|landed with|lumbered with)
        they =added`,
      strain: `
        (nonstop|non stop|relentless|flat out|buried|chaos|mayhem|carnage|bedlam|madness|overwhelming|sinking|
          unmanageable|unsustainable|unsafe|impossible|insane|ridiculous|inhuman|triage my)
        (physically|humanly|not) (possible|doable|safe|sustainable|cant)
        no (human|one person|way|chance|end in sight|let up|time to|time for)
        (no|skip|miss|without|never got) [a|my] (lunch|break|wee|pee)
        @not (sit down|stop|eat|pee|drink|get to|get through|get round|make a dent|touch the sides)
        @cant (cope|do it|do them|manage|get to|get through|be everywhere|breathe|finish|catch up|
          do everything)
        never (catch|caught) up
        (cap|normal|usual|usually|normally|max|limit|supposed to be|meant to be|should be|built for|
          staffed for|used to be) ~2 (#|@many)
        something (has to|will|is going to|is gonna) (give|slip|drop)
        (fall|slip) (behind|through the cracks), where to (start|begin), (further|more) behind
        barely (scratch|made a dent), (eat|ate) (standing|at my desk|while)
        (cap|capped|limit|maximum) (at|of|be) #, (and|im|=were) losing $
        (running|bouncing|sprinting|ping ponging) between, (sliding|falling|dropping) off
        (way|far|well) (past|beyond|over|more than) what, (hectic|manic|mental $), @cant be done
        @cant keep up, (breaking point|no gaps)`,
    },
    exceptions: `
      (overwhelmed|overloaded) (by|with) ~2 (kindness|gratitude|joy|love|support|thanks)
      (@system|circuit|socket|lift|elevator|pallet|trailer|motor) ~2 overloaded
      overloaded (@system|circuit|socket|pallet|trailer), slammed (the|my|his|her|a|into|on|it|shut|by|for)
      (too|so) (many|much) (@meeting|coffee|cake|food|fun|better)
      (cleared|closed|finished|marked|graded|sold|all) ~1 ##
      so much for
      (learned|learnt|thanks|thank you|love|enjoyed|laughed|helped|meant) ~2 so much
      could work round the clock, # ~1 instead of # ~1
      # (days|hours|weeks|minutes|mins|hrs|years|months|times|seconds)
      (dump|pile) @their ~3 on me`,
  },

  'after-hours': {
    certain: `
      (overtime|ot)
      (after|out of|outside|outside of) [work|working|office|business] =hours
      off the clock, (stay|work|kept me|kept us) [@very] (late|behind)
      (stay|work) ~1 @count (hour|h|minute) (late|past|after|over|extra)
      (work|at work|in the office|at my desk|on site|mark|grade|chart|code|debug|edit|in the lab) ~4 (until|
        past) [almost|nearly|gone|about|after] @late
      (=stayed|=worked|=working) [on] (until|past) ~1 @lateHour
      (leave|get out of) (work|the office|office|site|the ward) (at|after|around|past) @lateHour
      (log|clock|sign) (off|out) (at|after|around) @late
      work [on|through|over|all|most of|into|during] [the|my|a|this|every|another|both] [whole|
        entire] @timeOff
      work (all|through the|into the|half the) night, work through (lunch|dinner|my break|my lunch)
      (weekend|evening) =work
      (long|extra|unpaid|crazy|insane|excessive) [work|working] =hours
      midnight oil
      (take|bring) ~1 (=work|marking|grading|paperwork) home
      (paged|pager) ~3 at #
      (call|drag|ring|rang|text|message|email|ping|page|slack|phone|come in|go in) ~4 (on|during) [my|a] [one|
        only] (day off|night off|leave|pto|annual leave|rest day)
      (50|55|60|65|70|75|80|90|100|sixty|seventy|eighty) (hour|h) [a|per|this|work] week
      (13|14|15|16|17|18|fourteen|fifteen|sixteen) (hour|h) (day|shift|on|today)
      (11|12|eleven|twelve) (hour|h) day
      (no|zero|poor|bad|terrible|horrible|awful) work life balance
      (pull|stay for|turn into) a double
      (work|working|worked) (late|nights and weekends|weekends|holidays|around the clock|round the clock)
      (long|late) (hours|days) (and|with|are|at|$)
      (expected|have|had|made|forced|asked|told) to (stay late|stay behind|stay on|work late|work weekends|
        be available)
      work life balance be ~1 (terrible|poor|bad|awful|horrible|nonexistent|non existent|a joke)
      (answer|check|respond to|reply to) (=emails|messages|=calls) ~2 (at night|on weekends|at all hours|
        on vacation)
      (=worked|=working) (11|12|13|14|15|16|17|18|twelve|fourteen|sixteen) (hour|h) (today|yesterday|straight|
        a day|$)`,
    likely: `
      all nighter, another late (night|one|finish), late nights, log (back on|back in), there go my @timeOff
      stay (after|past|on after|over)
      last (one|person) (in the office|in the building|out of|to leave)
      @not (leave|get out|get home|finish|log off|clock out|get away) ~3 until ~1 (@lateHour|#)
      (past|after) ~2 (end of my shift|my shift ended|shift end|finish time|clock out|home time|
        contracted hours|closing time)
      (supposed to|meant to|due to|should have|shouldve) (finish|leave|be off|be home|end|clock out|clock off|
        knock off) (at|by)
      (shift end|shift finish|clock out|clock off) at (#|@count) ... (until|left at|got out|still)
      (stay|stayed|kept) [on|back|behind] (an extra|another|two more|@count extra) ~1 (hour|minute)
      (shift|day) (ran|went|stretched|dragged) (over|to #|into|until)
      @count (hour|minute) (past|after|over|beyond) (my|the end|the shift|shift|finish|closing|close|clock)
      (called|dragged|pulled|roped) [back] in on
      (locked|lock) (in|up) ~4 (cleaner|security|caretaker)
      (cleaner|security|caretaker|janitor) ~4 (kick me out|throw me out|lock up around|turn the lights|
        hoover around|vacuum around)
      (mandated|held over), late (off|finish|finishing)
      (another|extra) @count (hour|h) (past|after|on top|beyond|unpaid)
      there go (my|the) ~1 @timeOff
      so much for (my|the|a|annual) ~1 (leave|@timeOff|early finish)
      (finish|off|home time) [be] [at] (4|5|6|four|five|six) [pm] [$] (=left|out|got out|home) at
      in at (5|6|7|five|six|seven) ... out at, home @count (hour|h) late
      (ask|beg|need|want) me to stay (on|late|back|behind)
      (cleaner|security|caretaker|janitor) ~2 (hoover|vacuum|mop|lock up) (round|around) me
      (contract|contracted|paid) ~2 ## (hour|h) ... (50|52|55|58|60|65|70)
      (@meeting|=emails|slack|work call) from (the|a|my) (ski|beach|pool|tent|hospital|maternity|delivery|
        ferry|mountain|campsite|sickbed)
      (dinner|breakfast|pizza|takeaway) ~2 (to|in|at) the office ... (due|again|midnight)
      (^|i|we|and) (slept|sleep|sleeping) (in|at|under) (the office|my desk|work)
      spent my [one|only|whole] (day off|weekend|evening|holiday|sunday|saturday) *ing ~4 (@client|@task|
        @boss|office|work)
      (come|came|get) [in] early and (leave|stay) late
      (call|text|email|contact) (you|me|us) (during|on|in) (your|my|our) (time off|days off|vacation|holiday)
      (off|finished|out|left|home) @count (hour|h) late
      (long|hours|well) after (ive|i|id|my shift) ~1 (finished|ended|clocked|logged|left|gone home)
      @count (hour|h) past (clocking|knocking|logging|signing) (off|out)
      late (job|call|admission|table|delivery) ~5 before (finish|the end|closing|close|handover)
      (got in|in|started|arrived) at (5|6|7|five|six|seven) ~1 [$] [and] (=left|out|finished|home) at (7|8|9|
        10|11|seven|eight|nine|ten)
      miss ~2 (bedtime|dinner|bath time|pickup) ~2 (because of|for|thanks to) work
      (dinner|supper) at (my desk|the office|work), unpaid (hour|time|extra|half hour)
      (was|im|i be) (meant|supposed) to be (off|on leave|on holiday)
      @timeOff (gone|lost|eaten|wasted|spent|sacrificed) (on|to|by) ~1 (@task|=work)
      (worked|work|did|doing) a double, not to wait up
      clocked (out|off) and [then] (*ed|did|kept|spent) ~2 (for an|for another|an hour|another)`,
    concepts: {
      offHours: `
        @late, @timeOff, (sat|sun) (morning|night|afternoon)
        (last night|at night|all night|half the night|bedtime|before breakfast|before dawn|bank holiday|
          half term|honeymoon|off duty|off shift|sick day|sickbed|off sick|my birthday|anniversary|date night|
          thanksgiving|easter|new years|lunch break|own time|after work|after my shift|after close|
          after closing)
        (5|6) =am, (in|from) (bed|the bath|my pyjamas|my pajamas|pjs)
        (after|during|at|over|through) (dinner|supper|tea time)
        (dinner|kitchen|dining) table
        (on|from) (the|my) (sofa|couch|beach|train home|plane|sidelines|campsite)
        (sun lounger|poolside|by the pool|hotel room|airport lounge|in laws)
        (at|during|from|through) (my|a|the|our) ~2 (wedding|funeral|party|recital|match|game|barbecue|bbq|
          christening|graduation|cinema|concert|swimming lesson|school play)
        (after|once|while|when) (the|my) (kids|family|baby|children|wife|husband|partner|house)
        (everyone|family) ~2 (asleep|in bed|gone home|had left)
        (meant|supposed) to be off, @not even on call, on a (sunday|saturday|day off|bank holiday)
        @not on call, from (my|a) ~1 (hen do|stag do|bedside)`,
      activity: `
        (laptop|slack|=emails|inbox|work phone|work call|dial in|log on|log in|logged|marking|grading|
          charting|invoices|invoicing|quotes|paperwork|admin|lesson planning|prepping|laminating|spreadsheet|
          hotfix|deploy|debugging|coding|drafting|editing|proofreading|reconciling|stocktake|on site|callout|
          call out|paged|=working|=worked)
        (do|finish|write|fix|sort|answer|reply to|send|check|review|prep|prepare|update|push|edit|redo|
          rewrite|catch up on|type|read|build|run|file|tweak|polish|make|deal with|join|take) ~3 (@task|
          @meeting|notes|charts|lessons|essays|books|messages|=calls|figures|numbers|delivery|timesheets|
          receipts|resources|@client)
        still (at work|at the office|at school|in the office|in the lab|in the building|at my desk|
          on the ward|on the road|on the floor|on the phone|here|online|there|*ing)
        (@boss|@client|=work|office|ward|site|dispatch|alarm company) ~2 (call|ring|text|message|email|ping|
          whatsapp|phone|want|need|send)
        (call|text|message|email|voice note) from ~1 (@boss|@client|=work)
        (in|at|into|to) the (office|lab|yard|depot|warehouse|studio|clinic)
        (go|come|back|called) (in|into work) (to|for|on|$|anyway|again)
        on the phone (sorting|to work|with work|about|to the)
        (=marked|=graded|=charted|=edited|=prepped|=drafted|=coded|=debugged|redrew|rewrote|redid|rebuilding|
          reworking)
        (billing|=rota|reports|in theatre|in surgery|on the tools|on a job|under a car|at the bench)
        ended up (in|at|back|working|doing)
        ^ *ing (from|at|on|in|during|through) (my|the|a) ~2 (lesson|party|wedding|match|table|bed|holiday)
        (bridge|incident|conference|client) call
        (did|doing) the (vat|tax|books|wages|banking|ordering)
        =work (of course|again|calling)`,
      scheduledEnd: `
        (supposed|meant|due|scheduled|rostered|contracted|paid) (to|until) [be] (finish|leave|off|home|end|
          done|clock|knock|stop|#|@many)
        (should have|shouldve) (finished|left|been home|been off|ended|gone)
        (shift|day|i|we|clinic|school|shop|kitchen|store|office|surgery|branch|bar|library|site|salon|lab|
          pharmacy|reception) [officially|normally] (end|finish|shut|close|stop) at
        (rota|contract|schedule|roster|timesheet) say, (finish|home|closing|quitting) time
        (clocked|clock) (out|off), (coat|jacket) on
        (last|final) (patient|client|appointment|table|job|call) ~3 at
        off at (#|@many), @count minute before (the end|close|closing|end|i), (paid for|part time|half day)`,
      overrun: `
        (until|past|gone) [half|nearly|almost|about|after|gone] (@lateHour|12|1|2)
        (get|got|walk) (home|out|away|off|back) (at|after|around|gone|past|just before) ~2 (@lateHour|12|1|2)
        (=left|=finished|locked up|clocked out|clocked off|logged off) [work] (at|after|around|
          gone) ~2 (@lateHour|12)
        still ~5 at ~1 (@lateHour|6|12), (at|its) @late, @count (hour|h) (late|later|over|extra)
        (=stayed|kept me|held back|kept us|ran over|overran)
        last (bus|train|one out|car in), guess who (stayed|had to stay|was still)
        (strolled|rolled|wandered|walked|turned up|showed up) [in] [at] #`,
      sacrifice: `
        miss ~3 (dinner|bedtime|bath time|bathtime|last train|last bus|recital|birthday|pickup|tea|match|game|
          play|party|gym|story|sunset)
        (kids|children|baby|everyone|son|daughter|wife|husband) ~2 (asleep|in bed)
        dinner ~3 (cold|in the oven|microwave|at my desk|vending)
        (cancel|bail on|there go|so much for|give up|gave up) ~2 (plans|dinner|date|@timeOff)
        (unpaid|working for free|not paid|no extra pay|without pay|off the books|without me)`,
    },
    exceptions: `
      (game|match|win|won|score|goal) ~3 (overtime|ot)
      (the|an|our|with|from) =ot (said|came|and|team|assessment|referral|student)
      after =hours of
      (party|drinks|karaoke|pub|dancing|awake|playing|watching|binge) ~5 @late
      @late ~1 (playing|watching|reading|gaming|with the baby)
      (night shift|on nights|rostered|late shift|weekend shift) ... (@late|@timeOff)
      (@late|@timeOff) ... (as per|as rostered|as scheduled|as planned|usual shift)
      @timeOff shift
      (by|due|before|until) (midnight|saturday|sunday) (and|$) ... (still|havent)
      (late|evening|night|saturday|sunday) (shift|rota|service|class|clinic)
      (be|running|arrive|turn up|come in|start|minute|day|week|too|bit) =late
      (rostered|scheduled|usual|normal|regular) ~2 (@timeOff|@late|night)
      (book|approve|request|ask for|plan|before|after|back from|for|next|until|nice|lovely|quiet) ~1 @timeOff
      (laptop|phone|emails|slack) ~2 (off|shut|closed|in a drawer|at work|at the office|muted)
      (drinks|pub|party|karaoke|cinema) ... (home at|back at) @late
      (dog|cat) ... slept, (@name|@peer|@boss|he|she) stayed (late|behind|on), stayed after @their shift
      (over|on|during|gave up) @their @timeOff`,
  },

  'meeting-overload': {
    certain: `
      (@many|endless|constant|nonstop|non stop|pointless|useless|unnecessary|excessive|marathon|unproductive|
        wall to wall|nothing but|never ending|yet another|lots of|@nth) [more|straight|separate|status|team|
        staff|long] @meeting
      back to back ~2 (@meeting|calls), (@meeting|calls) ~2 back to back, back to backs
      @meeting (fatigue|hell|marathon|overload), death by (@meeting|powerpoint), zoomed out
      (meetings|mtgs|zooms|in calls|on zoom|on teams) ~2 (@longDuration|from # to|from # until|nonstop|solid)
      @longDuration ~1 (of|in|on|to) (meetings|mtgs|zoom|calls|video calls|teams calls)
      (2|3|4|5|6|two|three|four|five|six) [and a half] (hour|h) ~2 (@meeting|call)
      (90|ninety) minute ~1 (@meeting|call), all day ~1 @meeting
      (@meeting|call) ~3 (run over|run long|overran|overrun|drag|go on and on|go on for|go nowhere|
        take forever|wouldnt end|never ended)
      @meeting ~2 (take|last|run) ~2 (@longDuration|## minute)
      (couldve|could have|shouldve|should have|could of|coulda) [just] been ~2 (email|message|slack|text|memo|
        bullet)
      @meeting (about|to plan|to prepare for|to discuss|to schedule|after) ~3 @meeting
      pre meeting
      (day|morning|afternoon|week|calendar|diary) ~3 (packed with|eaten by|lost to|filled with|all|solid|
        of) (meetings|calls|zooms|mtgs)
      meeting heavy
      (meetings|calls|zooms) (8|9|10|eight|nine|ten) [=am] (to|until) (#|@many)
      (=call|=meeting|zoom) after (=call|=meeting|zoom)`,
    likely: `
      (calendar|diary|outlook) ~6 (solid|wall|tetris|rammed|jammed|brick|white space|no gap|barcode|
        back to back)
      (talking shop|talkfest|meeting about meetings|meetinged)
      @many ~1 (calibration|planning|alignment|strategy|review|grooming|brainstorming|steering|
        committee) (sessions|calls)
      (a|another) call (to plan|to prepare for|to schedule|about) (the|a|another|tomorrows) call
      (sit|sat) through ~2 (slides|hours|presentations|updates)
      (runs|run|live|lives) (on|in) meetings, hour of ~2 meetings
      (review|session|workshop|committee|presentation) (overran|ran over|dragged on|went on for)
      (minute|hour|gap|time|pee|lunch|breathe) between (meetings|calls|zooms)
      (spent|lost|wasted) the [whole|entire] (day|morning|afternoon) in (a conference room|a meeting room|
        the boardroom|a workshop|a meeting)
      @meeting (ran|went on|lasted) until`,
    concepts: {
      meeting: `
        @meeting
        (committee|subcommittee|workshop|forum|panel|assembly|agenda|powerpoint|conference room|boardroom|
          meeting room|on mute|camera off|camera on|breakout|action items|icebreaker|flipchart|post its|
          sticky notes|away day|awayday|planning session|refinement|ceremonies|aob|webex|=calls|=teams|
          invites|calendar)
        (round|around) (a|the) table, (on|off) (a|the|one|another) call
        (strategy|alignment|review|feedback|working|listening|vision|values) (session|day)
        in a room
        (faculty|exam|management|programme|project|editorial) board
        (=sessions|calibration|moderation|governance|senate|case conference)
        (morning|noon|daily|news|editorial|afternoon|pm) conference
        (all parties|joint|weekly|monthly|regional|governance|steering|team|another) =call`,
      excess: `
        (2|3|4|5|6|7|8|two|three|four|five|six|seven|eight) [and a half|solid|straight|whole|full] (hour|h)
        (90|ninety|75|80|100) minute
        an hour (each|and a half|on|about|to|of|over|discussing)
        (all|half the|most of the|the whole|the entire|half my|my whole|entire|whole) (day|morning|afternoon|
          week)
        (back to back|wall to wall|one after another|end to end|in a row|yet another|no gaps|no break|endless|
          interminable|marathon|ran over|overran|dragged)
        @nth
        (three|four|five|six|3|4|5|6) (separate|different|more|of them)
        (from|^) (8|9|10|eight|nine|ten) [=am] (to|until) (#|@many)
        (twice|times) a day, then (another|a second), (ate|eaten|swallowed|took up) (my|the|by)
        # (h|hour) # (m|minute), ## minute (on|about|discussing|over), (#|two|three|four) [more] =hours
        (five|six|seven|four|4|5|6|7) (today|a day|this morning|before lunch)
        (last|lasts|lasted|go on) (longer than|forever), over an hour, ## (people|attendees|participants)
        (three|four|five|six|3|4|5|6) this week, ran from # (until|to)`,
      futility: `
        (no|zero|without a|without any|not one|not a single) (decision|agenda|outcome|conclusion|action|point|
          purpose|result)
        nothing ~2 (decide|agree|achieve|resolve|change|new|to show|to do with me)
        (decide|achieve|resolve|agree|say|contribute|settle|for) nothing
        none of (which|them|it)
        @not (decide|need to be|need me|say a word|speak once|concern me|apply to|relevant|needed)
        (same ground|same thing|same slides|same points|same update|same people|same conversation|in circles|
          round the same|round and round|to decide|to agree|meet again|reconvene|circle back|take it offline|
          follow up meeting|another one|word for word|never get back|of my life|will to live|why was i|
          why am i|talked at)
        (pointless|useless|waste|drone|numb|tedious|waffle|rehash|bikeshedding|doodle|glazed|zoned out|
          debating|arguing about|wording|font|colour of|color of)
        (actual|real|any|no|zero) =work, (sit|sat) through, read ~4 (aloud|to us|at us|out loud)
        when (do|am) i, (an|one) email, (agreed|set|fixed|pick|picked) a date for
        (needed|spoke|relevant) in none, not one ~1 anything, (got|get) nothing done, for no reason`,
    },
    exceptions: `
      (useful|productive|great|good|helpful|quick|short|nice) ~4 (@meeting|call)
      @meeting ... (useful|productive|went well|finished early|ended early|cancelled|canceled)
      (book|land|secure) @many ~1 @meeting, (at|room|floor|year) # @meeting, ^ =meeting (@name|my|up)
      @many ~1 (sales|cold|support|customer|service|emergency) calls
      (took|answered|handled|made|taking|answering) ~2 =calls
      call (me|him|her|it|my|them|in|out), =teams (notification|message|ping|chat)`,
  },

  interruptions: {
    certain: `
      (interruption|interrupt), @cant hear myself think
      (break|lose|kill|wreck|ruin|shatter|derail|destroy|there go) ~1 (concentration|flow|train of thought)
      context switch
      (constant|endless|too many|so many|nonstop|non stop) (distraction|ping|notification|walk ins|
        phone calls)
      quick questions, shoulder taps, (no|zero) (focus time|deep work)
      keep (getting|being) (pulled|dragged|called|pinged|distracted|disturbed|sidetracked|stopped|paged|
        bothered)
      @alert ~4 (@not stop|keep ringing|keep going|keep pinging|keep buzzing|off the hook|blow up|nonstop|
        non stop|constantly|@not shut up)
      (@not|@cant|no) ~3 (minute|hour|moment) (of peace|of quiet|without someone|without a|without being|
        uninterrupted)
      (@not|@cant|no) ~3 (clear|uninterrupted|straight|solid) (minute|hour|stretch)`,
    likely: `
      keep (dropping|popping|stopping|walking|barging|wandering|coming) (by|over|up to|to my)
      keep (pinging|messaging|bugging|pestering|bothering|disturbing|distracting|knocking|popping|barging)
      (distracted|sidetracked|derailed|disturbed) by, (noisy|loud) (office|open plan|coworker|colleague)
      (break|kill|wreck|ruin|there go) my focus
      (got a sec|got a minute|got a second|while youre here|while i have you|sorry to bother)
      tap ~3 shoulder, (revolving door|piccadilly circus|grand central)
      @cant ~1 (hold a thought|finish a thought|finish a sentence|finish a single|get two minutes|
        get five minutes|get ten minutes)
      @not (leave me alone|leave me be|let me work|let me finish a)
      (moment|minute|minutes|moments) peace
      (pull|drag|call|yank) [me] (away|off) ~5 (twice|times|again)
      @not stop (popping|dropping|coming|wandering|knocking|pinging|barging) (in|by|over|me|$)
      @cant ~6 without (answering|being called|being asked|someone|the phone|a knock)
      between (knocks|calls and questions|pings|phone calls and)
      (quick q|quick question|got a sec) ~1 x #
      (each|every) time i ~5 (someone|the phone|the bell|the door|the radio|a customer)
      tap me on the shoulder
      keep (ringing|calling|phoning|texting|emailing|radioing|buzzing|shouting) [me|up|through] (to ask|
        to check|to see|for updates|with questions|out from|out to|away|over|back to|to the)
      every (#|two|three|five|ten|few|couple of) (minute|second) [$] (someone|a customer|the phone|the door|
        theres|another)
      (people|they|everyone|customers|staff) (keep|kept) (talking|chatting|coming up) to me
      (help|question|questions|someone|customer|knock|ping|request) ~2 every (#|two|five|ten|few) minute
      (got|get|being|been) (pulled|dragged|roped) (onto|into) (@many|two) ~1 things
      (@cant|@not|no) [get] [a] clear run, (drop|stop|leave) what (i be|im) doing
      stop start (all|day|morning|afternoon)
      (walk ins|drop ins|phone calls|questions|pings|visitors|notifications) (wrecked|ruined|ate|killed|
        derailed|shredded|hijacked) (my|the)
      (pestered|pinged|bothered|badgered|hassled|disturbed) (all|every|constantly|nonstop)
      (got|was|been) asked ~5 @many times (during|while|before)`,
    concepts: {
      source: `
        @alert
        (knock|barge|pop in|pop by|pop over|pop up|wander in|wander over|walk in|walk up|lean in|lean over|
          burst in|butt in|chime in|drop by|drop in|stop by|swing by|drive by|come over|come up to|come in to|
          head round|head in|to my desk|at my desk|by my desk|at the door|at my door|at the hatch|at my elbow|
          visitors|errand|tannoy|announcement|alarm|intercom|=calls|texts|popups)
        (drilling|jackhammer|hammering|banging|speakerphone|on speaker|noisy|noise|loud|loudly|blaring|
          blasting|chatter|chatting|chatty|nattering|yapping|whistling|humming|singing|crunching|barking|
          beeping|buzzing|ringing|racket|din|open plan|open office|leaf blower|roadworks|builders|full volume|
          full blast)
        (quick question|quick one|quick favour|quick word|quick call|can you just|could you just|have you got|
          do you know where|wheres the)
        (people|someone|everyone|they|@occupation|@client|@peer|kids) ~2 (ask|want|need) (me|where|for|if|
          something|things|a|about|to)
        (get|be) (called|pulled|sent|dragged|summoned|fetched|stopped|grabbed) (to|into|out|over|away|off|for|
          by|onto)
        (call|pull|send|drag|grab|stop) me (to|into|out|over|away|off|for|onto)
        (hover|pester|badger|heckle|bug me|at my shoulder|popping in)
        (in and out|answering the door|answering the phone|sent out for|sent for)
        (cheering|shouting|laughing|screaming|arguing|coughing|hoovering|vacuuming|grinding|revving)
        (phone|bell|buzzer|door) (ring|go), (comes|come|came|coming) by, (#|@many) (questions|pings|knocks)`,
      repetition: `
        every (#|two|three|five|ten|twenty|thirty|few|couple of|other) (minute|second)
        (every|each) time
        (whenever|as soon as|the second|the moment|the minute) i
        (@many|##) [separate|different] times, x #, @nth time
        (constantly|constant|nonstop|non stop|endless|incessant|over and over|again and again|
          one after another|never stop)
        keep *ing
        (all day|all morning|all afternoon|all shift|all lesson)
        then ~5 [$] then, @not stop *ing, (through|during) every [single]
        (three|four|five|six|#) different people`,
      lostFocus: `
        @cant ~1 (concentrate|focus|think|hear|get going|get into|get anything|settle|finish)
        lose (my|the) (place|count|thread|focus|rhythm|thought|class|room)
        lose (track|count|focus)
        (distract|distraction|disturb|derail|sidetrack|fragmented|chopped|confetti|scattered)
        (start over|start again|restart|recount|reread|from the top|back to the start)
        same (paragraph|line|page|sentence|email|row|column|cell|clause|count)
        (one|two|three|1|2|3|a single|half a) (paragraph|sentence|line|page|email|slide) (in|all|took|written|
          done|so far)
        forget (what|where) i, (minute|hour) (job|task) ~1 take
        take ~1 (@longDuration) to (write|do|finish|count|read)
        never (get going|get back|got back|finish)
        (focus|concentration|flow|thought) ~1 (gone|shot|ruined|dead)
        (tea|coffee) ~2 cold
        no (code|work|words|notes|marking) (written|done|typed|finished)
        never got (typed|done|written|finished|started), @cant ~1 with (the|all|this|that|people)
        lose my (sections|numbers|total|measurements|stitch|line|spot|train|step)
        (gloves|headphones|mask|apron) off
        keep (rescoring|rereading|recounting|redoing|restarting|retyping|losing)
        @cant string two thoughts`,
      focusedWork: `
        (halfway through|in the middle of|midway through|mid|in the zone|deep work|focus time|focus block|
          headphones on|do not disturb)
        (trying|tried|sat down|sit down|settled) to (write|count|focus|read|concentrate|think|work|finish|
          code|mark|reconcile|do|draft|calculate)
        while (i be|im) *ing
        (during|on) (the|my) (drug round|med round|meds round|med pass|count|cash up)
        (get|got|getting) (into|in) (the|a|my) (flow|zone|groove|rhythm|stride)
        ^ (counting|calculating|measuring|reconciling|proofreading|debugging)
        need ~4 (peace|quiet|concentration)`,
    },
    exceptions: `
      (service|power|supply|network|signal|internet|connection|business) ~2 (interruption|interrupt)
      i interrupted, interrupt (handler|routine), interrupted sleep, (pull|call) it off
      (phone|slack|notification|radio|=teams) ~2 (off|silent|quiet|muted|away|on silent)
      (mute|silence|turn off) ~1 @alert, (steering|working|focus|tour|age|year) group
      (waiting|wait) (to be|for the) tap ~3 shoulder, @alert @not (ring|go|buzz|ping) ~1, (ask|asks) for me
      ## =calls, @alert ~1 (once|twice) all`,
  },

  'unclear-direction': {
    certain: `
      (unclear|vague|conflicting|contradictory|confusing|ambiguous|shifting|changing|fuzzy|woolly|muddled|
        competing|inconsistent|cryptic) ~1 (@brief|feedback|answers)
      mixed (signals|messages)
      @brief ~4 (unclear|vague|conflict|contradict|confusing|ambiguous|keep changing|keep shifting|
        changed again|all over the place|a mystery|undefined|clear as mud|@not clear|tbd|change every|
        change daily|change constantly|constantly changing|always changing)
      (priority|requirement|scope|brief|spec|roadmap) [have|get|just] (changed|shifted|flipped)
      change @their mind ~4 (again|time|twice|every|daily)
      keep changing (@their mind|what|direction|the @brief)
      (no|zero|without|lack of|little|without any) [clear|real|proper|actual] (direction|guidance|brief|spec|
        clarity|instructions|requirements|priorities)
      no clear (@brief|owner|answer|vision)
      (goalposts|goal posts|moving target|scope creep|left hand doesnt|make it pop|know it when ~1 see it)
      what (done|good|success) (look|mean|would look), everything be ~1 (priority|urgent|p0|p1)
      (two|2|@many) (different|conflicting|opposite) (answers|instructions|directions|priorities|briefs)
      (two|2|@many) (bosses|top priorities|number one)
      (say|tell me|want) one thing ... (another|other|opposite|something else|different)
      (poor|bad|no|lack of|terrible|zero) (communication|direction|vision|planning) from
      (lack|lacks) (direction|clarity|vision)
      (constant|frequent|endless) (changes|pivots|reprioritisation|reprioritization) (in|of|to|$)
      depend [on] (who|which|what day) ~2 (ask|it is), clear as mud, read (minds|@their mind), move the goal
      @brief ~1 change (all the time|frequently|often|weekly|on a whim|too often|a lot)
      (roles|responsibilities|@brief) ~3 (@not|poorly|ill|badly) [well|clearly] (defined|communicated|
        explained)
      @not (provide|give) [any|clear|us|me] (direction|guidance|instructions|requirements)`,
    likely: `
      @unsure ~1 what (he|she|they|@role|the @role|my @role|management|anyone) ~1 (want|mean|expect|need|
        be asking)
      @unsure ~1 what ~4 (supposed|meant|expected|building|aiming)
      @nobody ~2 (know|tell me|say|agree|decide|explain) [on] (who|what|which|whose|whether|if)
      whose (job|responsibility|call)
      who [actually] (own|be in charge|be responsible|i report to)
      which (is it|one is it|one do i|do i follow), who do i (listen|report|believe|follow)
      depend [on] who you ask, (all|just|still|left) guessing, (fly|work) blind, straight answer
      pulled in ~2 directions
      one ~2 (say|want|tell) ... (the other|another) ~1 (say|want|tell)
      (say|want|tell me|ask for) ~2 the ~1 opposite, contradict
      another (pivot|u turn|change of direction|new priority)
      (pivot|change direction|plan changed) ~3 again, whatever that mean, none the wiser, flip flop
      (mine|my job|my responsibility|ours) or (not|his|hers|theirs|someone)
      (two|2|three|3) (different|conflicting|opposite|contradictory) ~3 (same|both|all)
      both (marked|labelled|labeled|called|say) ~1 (final|urgent|priority|top|current)
      @not (tell|say|explain) [me|us] what (he|she|they) ~1 (want|mean|need)
      make up (your|@their) mind
      back to (the first|the original|version 1|v1|option a|square one) (again|now|after|$)
      (thats|its|it be|apparently) not what (he|she|they|@role) ~1 (=meant|had in mind)
      @nobody ~1 (tell|explain) [to] me what my (job|role)
      (want|wants) it ~1 (and|but) [with|also] (more|less|longer|shorter|bigger|smaller)
      (last week|yesterday|monday) ~5 [$] (this week|today|now) its ... (who knows|next week|tomorrow)
      (on|with|down to) (us|me) or (the|them|@name) ~3 $, @nobody ~2 (decided|defined|explained|clarified) $
      =says (the|one) ~3 ... =says the other, (says|say|said) one ~1 $ ~3 another
      no more (detail|information|guidance|context) than that
      (told|asked|meant|supposed) to ~5 (and|but) also ~4 (and|but) also
      told one thing by
      @not (say|explain|tell me) (how|what|why its wrong|whats wrong) $
      (how|what) $ (he|she|they) @not say
      @brief (make no sense|@not make sense|be anyones guess|be a mess|be nonexistent|be missing)
      (not clear|unclear|no clarity on) (who|whos|what|whats|which) ~2 (meant|supposed|doing|owns|want|
        expected|responsible|priority|in charge)
      what (does|do) ~2 even mean`,
    concepts: {
      instruction: `
        @brief
        (says|=said|told|tells|=wants|=wanted|asked for|asks for|insists|reckons|decided|announced)
        (memo|ticket|email|note|rule|plan|planogram|template|format|process|handbook|manual|work order|
          job sheet|docket|chart|=orders|request|feedback|vision|target|role|task|assignment|rubric|sop|
          head office|@boss)`,
      inconsistency: `
        (=says|=wants|=said) ~6 $ ~2 (=says|=wants)
        (now|today|suddenly|afternoon) ~1 (=wants|he want|she want|they want|its back to|=were back to|
          =were doing)
        (monday|tuesday|yesterday|last week|this morning|first) ~5 (say|want|it be|its|tell) ... (wednesday|
          thursday|friday|today|now|this week|afternoon|by lunch|then)
        (change|switch|flip|reverse|rewritten|rewrite|revise|scrap|swap|move) ~3 (again|twice|daily|every|
          back|times|overnight|halfway|mid)
        @nth (version|change|plan|rewrite|direction|strategy|revision|set of|new)
        (the opposite|cancel each other|conflicting|contradictory|contradict|u turn|pivot|about face|reversal|
          neither)
        (two|2|@many) [different|separate] (versions|answers|ways|sets|lists|plans|stories|owners|managers|
          bosses|people telling)
        (new|different) (answer|story|version|rule|plan|priority|thing|way|system) (daily|every|each|from)
        @not (match|agree|line up|tally), (both|each) (say|think|claim|want|insist)
        (but|and) also (be|keep|make|dont|never|not|want)
        (say|want|show) (otherwise|something else|different|another)
        change (@their|its) mind, but ~2 $ ~1 but
        (simple|minimal|clean|bold|premium|modern|fun|fast|cheap|short|edgy|classic|playful|serious|
          luxury) (but|yet) ~1 (busy|quiet|cheap|timeless|traditional|serious|detailed|thorough|safe|subtle|
          corporate|affordable|comprehensive|fun|bold)
        (say|says) ~7 $ ~2 (say|says) (never|dont|do not|not to|the opposite|always)`,
      vagueness: `
        (vague|vaguely|unclear|ambiguous|cryptic|woolly|fuzzy|undefined|unspecified|tbd|tbc|vibes|buzzwords|
          hand wavy|napkin)
        no (details|detail|context|description|explanation|dimensions|measurements|examples|criteria|
          definition|scope|owner|address|drawing|plan|date|budget|acceptance|specifics|further|other info)
        (be|just|only|a) (one|two|three|1|2|3|single) (line|word|sentence|liner)
        thats (it|all|the whole|the entire)
        just (say|says|figure it|work it|sort it|make it|do something|handle it|wing it|run with)
        use (your|my) (judgement|judgment|initiative|common sense)
        make it (better|nicer|more|less|work|sing|fresh|modern|sexy)
        (more|less) ~1 but (not|also|less|more), youll know, (something|somehow) (different|fresh|else|like)
        (be|think) more strategic, (sort|fix|do) the thing
        (fresh|bold|modern|simple|new|different|clean|fun|premium|edgy) (but|yet)
        (do|wants|want|make|write|need) something (on|about|seasonal|with|for|a bit|more|creative|fun|special|
          viral)
        @not (be drawn|elaborate|be more specific|say more|expand|specify)
        but not (too|that|like)`,
      confusion: `
        @unsure ~2 (what|which|who|whose|whether|if|where|how)
        (confused|confusing|confusion|guessing|guesswork|clarify|clarification|clarity|mind reader|psychic|
          telepathic|decipher|baffled|mystery|crystal ball|flip a coin|coin toss)
        (pick one|which one|by whom|meaning what|like what|of what $|what exactly|mine or|or mine|or not $|
          or what $|so which|than what|for what $|to what $|for whom|how exactly|in the dark|know less)
        (ask|asked) (which|what|who|whether)
        which ~2 (win|is right|is it|do i|am i|to follow|to use|count|come first|applies)
        what (do|does|did) ~2 [even] mean
        what (am i|are we|im|=were|we be|i be) ~1 (supposed|meant|doing|building|for)
        (^|so) (are we|do we|do i|am i) ~6 or, @nobody ~2 (know|sure|say|tell|explain|decide|own)
        my (guess|best guess), ^ ~1 what $`,
    },
    exceptions: `
      what ~5 (with my life|with my career), (career|life) (direction|goal|plan)
      (direction|clarity) (in|on|about) [my] (life|career)
      (a|very|nice|finally|with|really) (clear|detailed|precise) ~1 @brief`,
  },

  blocked: {
    certain: `
      (=blocked|stalled) (on|by|until|all|for|since|waiting|because)
      (@im|still) =blocked, (blocker|roadblock|bottlenecked), twiddle ~1 thumbs, dead in the water
      nothing (i|we) can do until
      (@task|=work|everything|job|order) ~3 (=blocked|stalled|on hold|held up|in limbo|at a standstill|stuck|
        frozen|to a halt)
      locked out of ~2 (@system|account|everything)
      (wait|chase) ~3 (on|for) ~3 (@prerequisite|legal|finance|procurement|=it to|=hr|vendor|supplier|
        inspector|compliance|qa|review|maintenance|pharmacy|head office|another team)
      wait ~6 to (approve|sign|review|unlock|grant|authorise|authorize|release)
      (still no|still @not have|still @not got) ~2 @prerequisite
      @system [#] [be|go|have been] (down|offline) [for] (@longDuration|since)`,
    likely: `
      @cant ~6 (until|without|unless), (stuck|stumped) on, (still|@im) (stuck|stumped)
      (hit|hitting) a [brick] (wall|dead end), (no|zero) (progress|headway)
      (standstill|holding pattern|hands be tied|on ice), waiting on
      (sit|stuck|held) (in|with|at) [the] (review|legal|approval|procurement|customs|finance|compliance)
      (@prerequisite|@task) ~3 (pending|unreviewed|unsigned|unapproved)
      (@not|@nobody) ~1 (approved|signed off|reviewed|authorised|authorized)
      @cant [even] (start|proceed|continue|move forward|go ahead|go any further|log in)
      no access, everything [else] (depend|hang|wait), hold (up everything|everything up|me up|us up)
      @prerequisite ~2 @not ~1 (arrive|come|turn up|show up|delivered|here)
      (dead stop|at a halt|ground to a halt|stuck in limbo|gathering dust|backorder|back order)
      (nothing|@nobody) ~2 (move|happen|start|go out|ship|proceed) (until|without)
      still waiting (for|on|to hear)
      (ready|done|finished|built|written) [$] but ~3 (until|without|waiting)
      (stand|sit) (around|idle|about) ~3 (waiting|until|because|all)
      (tried everything|out of ideas|banging my head|bang my head)
      no (login|access|laptop|account|permit|parts|materials) (yet|still)
      need (one|a|his|her|their) (signature|approval|sign off) ... (away|leave|holiday|hes in|shes in|until|
        abroad)
      ready to ~3 but ~2 @not
      (on pause|paused|parked|suspended) (until|pending|while)
      take (forever|ages|weeks|months) to (get approved|approve|get approval|get access|get signed)
      so nothing (moves|ships|goes out|can move|gets done|happens)
      no ~2 [$] so (we|i) (cant|cannot|couldnt|sit|wait|stand|just sit|just wait)
      still @not ~4 [$] so (we|i) (cant|cannot|couldnt)
      no @prerequisite $ no (=work|job|progress|build|pour|launch)
      @cant do (a thing|anything|any work) (until|without|all|today|$)`,
    concepts: {
      standstill: `
        @cant ~1 (do|work|start|finish|run|test|ship|send|submit|file|close|book|order|print|cook|serve|pour|
          fit|install|load|unload|leave|move|go|deploy|merge|release|publish|process|pay|invoice|bill|
          discharge|dispense|open|access|get in|get on|get into|progress|build|paint|plaster|lay|sign|
          complete|issue|take|sell|check|begin|touch|use|scan|dig|plant|harvest|exchange)
        no way (to|of)
        (stand|sit|hang|wait) (around|idle|about|in the van|in the cab|on my hands|on our hands|there|outside|
          at the gate|at the dock)
        (idle|stuck|stalled|delayed|halted|paused|parked|grounded|stranded|frozen|=stopped|shelved|=blocked|
          limbo|on hold|held up|rained off|winded off|stood down|sent home|downed tools|tools down|
          nothing to do|doing nothing|nothing moves|nothing moving|going nowhere|get nowhere|killing time|
          sweeping|wasted day|day wasted|lost the morning|lost the day|lost a day|dead end|brick wall|
          no further)
        so (no|nothing|@nobody)
        (it|job|car|order|@task|file|container) (sits|has sat|be sitting|just sits)
        (no|without) ~2 [$] no, (on pause|on the ramp|on the lift|on stands), turn ~1 away
        too (wet|windy|cold|icy) to
        nothing to (cut|sew|pack|load|fit|build|test|process|pick|install|lay|weld|work on|work with|deliver)
        (stood|sat) (on|in|outside|at) the ~2 for @count (hour|h)
        (line|production|work|press|job) (stopped|halted|stood)
        @not allowed (on|to start|on site)`,
      dependency: `
        (wait|await|chase|pending|nudge|=chasing|follow up|followed up)
        (until|unless) (the|they|he|she|someone|it|we get|i get|i hear|a|@role|@name|legal|finance)
        (no|without|missing|need|out of) [the|a|an|any|their|his|her|one] ~1 @prerequisite
        no (reply|response|answer|eta|word|sign of|update|news|date)
        (radio silence|ghosting|ghosted|out of office|on leave|on holiday|not picking up|out of stock|
          red tape|in the queue|under review|in review|in transit|in customs|sitting on|sat on|has had|
          on someones desk|on his desk|on her desk|only person who|only one who)
        (@not|@nobody|yet to) ~2 (reply|respond|answer|send|sign|approve|get back|arrive|show|turn up|release|
          deliver|come|confirm|grant|issue|review|return|ready|here|finished)
        (part|parts|delivery|container|order|sample) be (in|still in|stuck in|somewhere|coming from|weeks|
          days)
        (ran|run) out of (parts|stock|paste|material|paper|ink|bricks|timber|resin|fabric|reagent|labels|
          boxes|solder|steel|flour)`,
      outage: `
        @system ~3 (down|off|out|crash|offline|dead|die|freeze|broken|=broke|expired|fail|jam|packed up|
          packed in|bust|kaput|locked|playing up|on the blink|tripped|timing out|unavailable)
        (outage|power cut|blackout|breakdown|locked out)
        no (power|internet|wifi|water|gas|signal|network|electricity|connection)
        @system ~1 @not (start|load|connect|boot|work|let), (error|bug) ~2 @cant
        (port|rail|dock|customs|postal|haulier|truckers) strike
        (road|port|border|bridge|site|runway) (closed|shut)`,
      provider: `
        (supplier|vendor|council|customs|insurer|insurance|legal|inspector|lab|contractor|landlord|bank|
          finance|procurement|=hr|helpdesk|it department|it ticket|security|compliance|head office|pharmacy|
          maintenance|engineer|architect|surveyor|solicitor|courier|manufacturer|app store|ethics|reviewer|
          approver|other team|platform team|court|@prerequisite)`,
      duration: `
        @longDuration, (still|since|yet|again), (day|week) (#|two|@many), @nth (day|week|time|email|reminder)`,
    },
    exceptions: `
      (=blocked|stuck|held up|standstill) ~3 (traffic|train|bus|motorway|highway|lift|elevator|snow|airport|
        my head|@meeting|behind)
      (traffic|road|nose|drain|toilet|sink) ~4 (=blocked|standstill|stuck)
      =blocked (out|off|time|my calendar|the morning|the afternoon|@count hour|him|her|them)
      (beta|ad) blocker, (clear|remove|resolve|fix) ~2 (blocker|roadblock), wait on ~1 (table|customer|guest)
      @cant (wait|sleep|have|live|go home|go a|get a|get through|finish a|do a) ~5 (until|without|on|for)
      @cant wait, waiting (room|list|area|staff|tables)
      (customers|patients|people|queue|guests) ~1 waiting
      so no (hurry|rush|stress|pressure|problem|worries|need)
      ^ on (holiday|leave) and, @cant work out, until it stopped
      (sat|sitting) on (the edge|the floor|the step|the stairs|the sofa|the bed|the bus|the train|a wall|
        a bench)
      @cant ~6 without (someone|being|the phone|a customer)`,
  },
};
