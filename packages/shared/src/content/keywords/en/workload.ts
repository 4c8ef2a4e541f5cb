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
      (move|bring|pull|bump) ~2 (deadline|date|inspection|launch|release|go live|opening) (up|forward|
        earlier)
      (race|against|beat) the clock, race against time, down to the wire, under the gun
      crunch (time|mode|week), time (pressure|crunch), behind schedule
      (rush|scramble|race|sprint|hurry) to (finish|submit|hit|deliver|ship|file|complete|close|wrap)
      (want|need) it [done] yesterday, (deadline|due date) ~2 (is|was) @soon
      deadline (@soon|again|moved up|be in|in @count), (another|big|huge) deadline`,
    likely: `
      (run out of|pressed for|pushed for|short on|short of) time, time be running out, clock [be] ticking
      cut it (close|fine), up against it, @task ~2 (overdue|past due), rush (job|order)
      (minute|second) to spare, (beg|ask) ~3 extension, penalty clause
      (@not|no way) ~6 (finish|done|ready|make it) (in time|on time|by), nowhere near (ready|done|finished)
      only [have|got] @count (hour|day) (to|left|until|for), @count (day|week) behind
      (@task|delivery|=were) ~2 @count (day|week|hour) (late|overdue|behind|past)
      @not (gonna|going to) (make it|finish|be ready|be done|make @soon|hit @soon)
      (date|deadline) @not (change|move|budge), (need|want|due) [it] (asap|yesterday)
      (move|pull|bump|bring) ~3 (up|forward) (to|by) (@soon|@count day|@count week)
      (want|need|due|arrive|come|now) ~5 @soon instead of
      (badly|way|miles|so far) behind ... (by|due|@soon)
      ^ [only] @count (day|hour|h) (to|left to) (write|do|finish|build|prepare|deliver|turn|get|fix|mark|
        edit|make)
      (overdue|late|behind) (on|with) ~2 @task, (everything|all|@many things) [be] due
      (race|rush|scramble|hurry|sprint) to (get|make|meet|beat) ~3 (out|in|done|ready|finished|off|by|
        before)
      (have|got) to (ship|go out|be done|be in|be finished|be ready|be submitted|go live) (today|tonight|
        tomorrow|by)
      @count (hour|minute|day) (until|to go until|before|to) [the] (launch|opening|doors|go live|deadline|
        submission|print|filing)
      due (tonight|tomorrow|in @count hour|at #|by #|first thing) (and|but|so)
      due (tonight|tomorrow|today|at #|at noon|in @count hour|in @count minute|by #|first thing)
      not enough time, pressure to (deliver|finish|ship|hit)
      (need|want|have to be|must be) ~4 by (@number|noon|midnight|tonight|tomorrow) [pm|am] (and|but)
      (submit|deliver|hand in|send) ~2 @task late, by @soon instead of, deadline ~2 closer
      want it by (today|tonight|tomorrow), little time (before|left)`,
    concepts: {
      dueDate: `
        (deadline|due|cutoff|overdue|sla|code freeze|countdown|turnaround|penalties|penalty clause)
        (by|before) [the] (@number|@soon|close|opening|service|doors|lunch|end of)
        (close|shut|open|=leaves|=leaving|launch|ship|start|arrive|land|come|air|expire|lapse|lock|sail|
          collect|publish|print|begin|visit|doors|pickup|go in|go out|go live|run out|sit down|move in|
          kick off|be here) [be] [at|on|in|by|this|next] (@soon|#|@count minute|@count hour|@count day)
        (@task|inspection|inspector|opening|hearing|=trial|wedding|event|exam|show|handover|close|auditors|
          ofsted|court|service|board|viva|conference|premiere|pour|collection|truck|lorry|courier|
          parents evening|moderation) [be|s] [at|on|by|for|this] (@soon|at #)
        @count [more|working|business] (minute|hour|day|week|sleep|night) (left|away|out|to go|until|before|
          to|notice|from)
        (in|only|leave me|that leave|within|down to) @count [working] (minute|hour|day)
        (@task|inspection|opening|hearing|event|handover|show|exam|wedding) [be] in @count (hour|day|week)
        (truck|lorry|crane|courier|van|concrete|inspector|printer|venue) [be] booked for
        be (at|due) (noon|midnight|# tomorrow), (have|got|need|must) [to] (go|be) ~3 (by|@soon)
        (was|were) due, (inspectors|auditors|theyre) ~2 @soon, t minus, (pull|lose|withdraw) the ~1 on @soon
        be ~3 on the # (th|st|nd|rd), @soon (delivery|release|launch), (ask for|need) ~4 (at|by) @number
        @count day short`,
      unfinished: `
        (@not|barely|nothing|none|hardly|nowhere near|yet to) ~2 (start|ready|done|finish|write|draw|build|
          touch|print|pack|open|begin|close|in $|dry|work|test|rehearse|halfway|compile|balance)
        still (@number|on|have|got|need|no|not|havent|isnt|doesnt|missing|in|a|half|*ing)
        still ~2 (blank|empty|to do|to go|in pieces|in bits|wet|raw|broken|frozen|failing)
        (untouched|unfinished|unwritten|unmarked|unstarted|unread|unedited|untested|blank|outline|behind)
        half (done|built|written|finished|the|of it|a)
        (done|written|finished|marked|on|at) ~1 # (of|out of) #
        @number ~2 (to go|left|short|to do|to write|to mark|outstanding)
        (@iam|=were) (on|at) (page|slide|number|chapter|#)
        (have|ive) [got|written|done] (a title|nothing|one|two|zero|#), (left|yet) to, in (bits|pieces)
        (miles|way|nowhere|far) (off|behind|near|from done|from ready), i have no
        (half|none|nothing|barely|only one|only two) *ed, no ~2 yet
        @number ~3 (to go|left $|left and|outstanding|remaining), (page|chapter|slide|room) # of #
        @not (*ed|laid|made|cut|set|sent), @number ~1 (red|failing|open|missing|short), @not close, pending
        only on ~1 @number, @not (drawn|written)`,
      haste: `
        (rush|scramble|race|sprinting|hurry|frantic|frantically|furiously|dash|cram|hustle|hounding|
          breathing down|pressure|tight|crunch|flat out|go go go|last minute|cut corners|as fast as|no time|
          no way|no chance|not moving|a miracle|the clock|counting)
        like (mad|crazy|hell|a maniac|a madman|a lunatic|the wind), (skip|no) lunch
        (=ran|=running) (between|around|all), (type|work|go|write|move|sew|pack) faster
        (run|tear) (round|around), (hammer|bash|churn|crank) out, (so|that) fast, no idea how`,
      movedEarlier: `
        (=moved|bring|pull|bump|=dragged|=shifted) ~3 (forward|up by|up a|up to|up two|earlier|in by)
        half the time`,
    },
    exceptions: `
      (deadline|due date) ~3 (extend|relax|pushed back|moved back|pushed out|postponed|lifted), due to
      (lunch|dinner|morning) rush, rush hour
      (deadline|due) ... (plenty of time|loads of time|lots of time|no rush|no stress|on track|
        breathing room|already done|relaxed|no panic|no pressure|ages away)
      (ahead of|before|met|hit) ~1 deadline, (move|going|look) forward (with|to the|on|$)
      @soon ... (plenty of time|loads of time|no rush|no stress|all set|all ready|already done)
      (extended|up|down|out|off|short) by #, (blood|tyre|tire|water|air) pressure
      pressure (washer|wash|test|valve|gauge|sore|cooker)
      (@i|all) (done|finished|submitted|home|out|sent|filed|cleared|left) (by|before) (@soon|@number|lunch)`,
  },

  overload: {
    certain: `
      (swamped|overstretched|understaffed|shorthanded|undermanned|inundated|overwork|understaffing)
      @im (overloaded|slammed), snowed under, (short|under) (staffed|handed), over worked, work overload
      (too|so) much (=work|to do|on my plate|paperwork|admin|marking|grading), too much on $
      (a lot|more|enough) on my plate, too (much|many) for (one|two|just)
      too many (@task|@unit|hat|responsibility|things to do|things at once|plates)
      (drown|bury) (in|under) ~2 (@task|@unit|=work|admin), up to my (eyes|ears|neck|eyeballs)
      (spread|stretch) ~2 thin, (rushed|run) off my feet, skeleton (crew|staff), staff shortage, one of me
      only have two hands
      (heavy|huge|insane|crazy|impossible|unmanageable|massive|ridiculous|unrealistic|excessive|high|double|
        brutal|overwhelming) (workload|caseload|work load)
      (do|cover|carry|juggle) ~1 (two|2|@many) [peoples|different] (jobs|roles|=work|desks|sections|wards|
        routes|stations|classes|projects)
      (=work|job|workload) of (two|2|@many), on top of (mine|my own|my usual|my normal|my regular|my actual)
      (as well as|plus) (mine|my own), not enough (hours in|hands|staff|of me)
      (list|inbox|queue|backlog|pile|=work|tickets|orders|tasks|emails|requests|paperwork) ~3 (pile up|
        piling|stack up|keep growing|keep coming|never end|endless|overflowing|out of control|get longer|
        only grow|doubled)
      (mountain|avalanche|flood|tsunami) of ~1 (@task|@unit|=work|admin)
      (workload|caseload|work load) ~3 (heavy|huge|insane|crazy|impossible|unmanageable|ridiculous|too|
        double|triple|overwhelming|unreal|brutal|killing|increase|unsustainable)
      (lack of|not enough|short of|short on) (staff|people|hands|nurses|manpower|bodies), bite off more
      (plate|hands) ~2 (full|overflowing), more =work than (you|i|we|anyone|one person) (can|could)
      (crazy|insanely|ridiculously|stupidly|unbelievably) busy
      too many (balls|irons|fires|priorities|demands|things on|things going)`,
    likely: `
      (overwhelmed|overloaded|drowning|firehose|whack a mole|maxed out|no bandwidth|in the weeds|
        head above water)
      @cant (keep up|keep on top|get on top|stay on top|get through it all|get to them all|fit it all|
        do it all)
      (at|over|beyond) capacity, (way|far|just) too (many|much) $, its too much, (fight|put out) fires
      @dozens unread, (@not|no) ~3 (time|chance) to (eat|pee|wee|breathe|sit), (spin|drop) ~2 plates
      wear ~2 hats, no backfill
      (run|cover|work|handle|do|have) (the whole|the entire|both|all @many) ~3 (alone|solo|myself|on my own)
      (dump|pile) ~4 on (me|my desk|my plate), more ~2 than (i|we|one person|anyone|@number ~1) (can|could)
      more (@task|@unit|=work) than (hours|hands|time|staff|beds)
      (double|triple|twice|times|beyond) what (@number|a|i|we|any) ~1 (can|could)
      (come|arrive|grow|land|pile|stack) ~1 (faster|quicker) than
      (every|each) ~2 i ~2 [$] ~2 @number (more|new)
      @count (@staff|@occupation) (down|short|off sick|called), (down|short) @count (@staff|@occupation)
      (need|wish i had|grow) ~2 (clone|more hands|arms), @number (places|things|jobs) at once
      pulled in (every|all) direction, @number peoples (inboxes|jobs|work|workloads|caseloads)
      say yes to (everything|too), @not fit (in|into) (a|one|the) (day|shift|week)
      (queue|inbox|backlog|list|pile) ~4 (climb|grow|rising|breed|multiply)
      (inbox|backlog|queue|caseload) [be] [back] (at|up to|hit|over) @dozens
      (never ending|endless|bottomless|growing|huge|massive) (pile|stack|list|queue|backlog|to do)
      keep (adding|piling on|giving me|handing me) (more|things|stuff|@task|=work)
      (all|everything) (land|fall) on me, triple booked
      (just|only) me (on|for|covering|doing|running) ~3 (and|@dozens)
      @dozens ~1 @unit ~4 (alone|on my own|by myself|to myself)
      (on|across|juggle|cover|carry) @many ~1 (projects|roles|sites|wards|desks|accounts), buried (in|under)
      cover for (two|2|@many|half|everyone), (so|too) busy (i|to), (bandwidth|voluntold)
      (tons|loads|a ton|lots|so many) of (=work|tasks|things to do), keep piling, how much ~1 one person
      (come|fall) on my (head|shoulders)
      ^ @dozens (stops|patients|orders|tickets|covers|parcels) [$] @dozens
      (double|twice|triple) what (fits|i can), @cant get round (them|to all|everyone)
      (queue|inbox) ~1 @dozens (open|unread), one thing off ... @number, no capacity, more than fit in
      @iam ~2 the (entire|whole) ~1 (department|team), (everything|things|it) be piling up`,
    concepts: {
      volume: `
        (workload|caseload|backlog|to do list|in tray|round the block|to the floor|in the corridor|
          double booked|overbooked|slammed|rammed|heaving|packed|overflowing|piling|stacked|backed up)
        ## ~2 (@unit|@task|unread|behind|check in|cage|item|thing|people|children|women|dog|car|load|drink|
          meal|line|tab|chat|lead|candidate|vacancy|scan|test|prescription|page|word|flat|house|property|
          acre|query|enquiry|voicemail|message|deep|waiting|to do|to mark|to get through)
        (inbox|queue|list|ratio|caseload|backlog|board|census) ~3 ##
        (@many|thirteen|fourteen|sixteen|eighteen|thirty|forty|fifty|sixty|hundred|thousand) ~1 (@unit|
          project|site|admission|cage|aisle|ward|floor|section|station|machine|role|campaign|launch|brief|
          audit|matter|event|women|thing|task|ticket|report|hat|chat|line|subject|prep)
        (too|so) (many|much), (pile|stack|mountain|heap|tower|wall|wave|flood|tons|loads) of
        (both|two|2) (wards|classes|routes|rounds|sections|desks|jobs|lines|tills|floors|sites|caseloads|
          stations|teams|companies|lists|clinics|runs)
        @number *s (booked|waiting|open|queued|outstanding|on the go)
        (fridge|rack|tray|shelf|yard|diary|book|list|ward|waiting room|bay|board|rail|screen) be (full|
          overflowing)
        (orders|bookings|referrals|admissions|cases|volume|demand|calls) [be|have] (triple|double|
          through the roof|exploded|up #)
        (jobs|calls|orders|tickets|patients|planes|trucks) (stacking|queuing|backing up|banked up|piling)
        @dozens ~2 (@unit|@task), @dozens in my, (i have|ive got|@iam on|@iam at|mine is) @dozens
        (rail|board|rack|bench|ward) full, @dozens ~1 *s (and|with|for|to|on|in|$)
        @number ~1 *s to (clean|do|mark|get through|process|see|pack|pick|write)
        @nth (project|class|account|client|route), @number ~1 (lists|desks|inboxes)`,
      understaffing: `
        (call out|off sick|out sick|no show|vacancy|unfilled|maternity|mat leave|no cover|no agency|no help|
          no backup|by myself|on my own|to myself|alone|solo|single handed|one person|just me|only me)
        (@occupation|@peer|people|staff|two|three|#|both|half|everyone) [be|have] (off|out|sick|quit|left|
          away|resigned|down|short) (and|so|$|today|again|this|sick|with)
        (only|just|with|for|and|between) (one|two|1|2|three|3|four|4) (@staff|@occupation|of us|till|on $|
          on the floor)
        the only (one|@occupation|person), @nobody replace, ^ one (@occupation|@staff|till) $
        @iam the only ~1 (who|in|on|here|left|today|$), since ~3 (left|quit|resigned|retired|went on)
        ^ (two|2|three|3) (@occupation|@staff) $, (=were|we are) the only ~1
        (half a|half the|a skeleton) (team|crew|staff), no (second|other|extra|spare) (@occupation|@staff)
        no (ta|aide|@occupation), (@occupation|@peer) [be] off, @nobody extra, no replacement
        @number people (resigned|quit|left), only @number (on|of us)`,
      extraWork: `
        (on top|as well as|at once|simultaneously|and mine|juggle|spinning|=covering|inherit|absorb|
          multitask|doubled|tripled)
        (another|extra|additional|more) ~1 (@task|@unit|=work|duty|responsibility|route|round), @number more
        (add|allocate|assign|dump|hand|give|land|pile|load|lumber|saddle) ~3 (more|another|extra|on me|
          to me|to my|with)
        (keep|still) (coming|arriving|adding|growing|printing), leave me [with] @number, plus @number
        # (extra|more), (got|been) (handed|given|assigned|landed with|lumbered with)`,
      strain: `
        (nonstop|non stop|relentless|flat out|buried|chaos|mayhem|carnage|madness|overwhelming|sinking|
          unmanageable|unsustainable|unsafe|impossible|insane|ridiculous|inhuman|no gaps|do the math|
          near the bottom|hectic|manic)
        (physically|humanly|not) (possible|doable|safe|sustainable|cant)
        no (human|one person|way|chance|end in sight|let up|time to|time for)
        (no|skip|miss|without|never got) [a|my] (lunch|break|wee|pee)
        @cant (cope|do it|do them|manage|get to|get through|be everywhere|breathe|finish|catch up|
          do everything)
        never catch up
        (cap|normal|usual|usually|normally|max|limit|supposed to be|meant to be|should be|built for|
          used to be) ~2 @number
        where to (start|begin), (further|more) behind, @cant keep up, not enough ~1, (run|bounce) between
        no hope of, fit in the day, can (manage|do|handle) @number, (fall|slip) off`,
    },
    exceptions: `
      (overwhelmed|overloaded) (by|with) ~2 (kindness|gratitude|joy|love|support|thanks)
      (@system|circuit|socket|lift|elevator|pallet|trailer|motor) ~2 overloaded
      overloaded (@system|circuit|socket|pallet|trailer), slammed (the|my|his|her|a|into|on|it|shut|by|for)
      (too|so) (many|much) (@meeting|coffee|cake|food|fun|better)
      (cleared|closed|finished|marked|graded|sold|all) ~1 ##, so much for
      (learned|thanks|thank you|love|enjoyed|laughed|helped|meant) ~2 so much, # ~1 instead of # ~1
      # (days|hours|weeks|minutes|mins|hrs|years|months|times|seconds), (dump|pile) @their ~3 on me
      slammed (out|down)`,
  },

  'after-hours': {
    certain: `
      (overtime|ot), (after|out of|outside|outside of) [work|office|business] =hours, off the clock
      (stay|work|kept me) [@very] (late|behind)
      (stay|work) ~1 @count (hour|h|minute) (late|past|after|over|extra)
      (work|at work|in the office|at my desk|on site|mark|grade|chart|code|debug|edit|in the lab) ~4 (until|
        past) [almost|nearly|gone|about|after] @late
      (=stayed|=worked|=working) [on] (until|past) ~1 @lateHour
      (leave|get out of) (work|the office|office|site|the ward) (at|after|around|past) @lateHour
      (log|clock|sign) (off|out) (at|after|around) @late
      work [on|through|over|most of|into|during] [the|my|a|this|every|another|both] @timeOff
      work (all|through the|into the|half the) night, work through (lunch|dinner|my break|my lunch)
      (weekend|evening) =work, (long|extra|unpaid|crazy|insane|excessive) [work] =hours, midnight oil
      (take|bring) ~1 (=work|marking|grading|paperwork) home, (paged|pager) ~3 at #
      (call|drag|ring|text|message|email|ping|page|slack|phone|come in|go in) ~4 (on|during) [my|a] [one|
        only] (day off|night off|leave|pto|annual leave|rest day)
      (50|55|60|65|70|75|80|90|100|sixty|seventy|eighty) (hour|h) [a|per|this|work] week
      (13|14|15|16|17|18|fourteen|fifteen|sixteen) (hour|h) (day|shift|on|today)
      (11|12|eleven|twelve) (hour|h) day, (no|zero|poor|bad|terrible|horrible|awful) work life balance
      work (late|nights and weekends|weekends|holidays|around the clock|round the clock)
      work life balance be ~1 (terrible|poor|bad|awful|horrible|nonexistent|non existent|a joke)`,
    likely: `
      all nighter, another late (night|one|finish), late (nights|finish), log back (on|in)
      stay (after|past|on after|over|back)
      (there go|so much for|=gave up|=lost|sacrifice) my ~1 (@timeOff|=leave|night), (mandated|held over)
      not to wait up, last (one|person) (in the office|in the building|out|to leave), (work|do) a double $
      @not (leave|get out|get home|finish|log off|clock out|get away) ~3 until ~1 (@lateHour|#)
      (supposed to|meant to|due to|should have|shouldve) (finish|leave|be off|be home|end|clock out|
        clock off) (at|by)
      (shift end|shift finish|clock out|clock off|contract say) [at] @number ... (until|left at|got out|
        still|dark)
      (stay|=kept) [me] (on|back|behind|an extra|another) ~2 (hour|minute|until|unpaid)
      (shift|day) (ran|stretched|dragged) (over|into|until)
      @count (hour|h|minute) (past|after|over|beyond) [my|the] (end|shift|finish|close|clock|sign off|hours)
      (called|dragged|pulled|roped) [back] in on, (off|finished|out|left|home) @count (hour|h) late
      (cleaner|security|caretaker|janitor) ~3 (kick me out|throw me out|lock up|lock me|turn the lights|
        hoover|vacuum)
      (in|started|arrived) at (5|6|7|five|six|seven) ... (out|=left|finished|home) at @lateHour
      (ask|beg|need|want|make) me [to] stay (on|late|back|behind)
      (sleep|dinner|supper) (in|at|under) (the office|my desk|work)
      (come|get) [in] early and (leave|stay) late, unpaid (hour|time|extra)
      (meant|supposed) to be (off|on leave|on holiday)
      (contract|paid) ~2 @number (hour|h|day) ... (worked|working|did|doing|logged) ~2 @number
      (@meeting|=emails|slack|work call|laptop) (from|on|at|in) [the|a|my] (beach|pool|tent|bed|honeymoon|
        holiday|vacation)
      (long|hours|well) after (ive|i|id|my shift) ~1 (finished|ended|clocked|logged|left)
      miss ~3 (because of|for|thanks to) work
      (here|there|at the office|at the firm|at work|at my desk|in the office|in the lab|online) (at|
        until) @late
      (i|^|and) (be here|be in|came in|went in|be at work) [on] (saturday|sunday|all weekend)
      (@task|=work) ~1 (eat|swallow|ruin|take) my @timeOff, clocked (out|off) (and|then) ~5 (hour|another)
      my @timeOff gone, =left (work|the office) [@very] late, work (11|12|13|14|15|16|twelve|fourteen) hour
      (until|past) midnight, @late ~3 still (at|in) (work|the @workplace|my desk)
      never leave (before|on time), (come in|call|ring|text) ~7 [$] my day off
      (dial|log|call) (in to|into|on to) work from, stay [on] for a double, =gave up ~5 @timeOff
      in (sat|saturday) [and] (sun|sunday), @number extra hour, work my [own] ~1 off
      spend [my|the] @timeOff on the @task, finish ~1 (=work|@task) at home`,
    concepts: {
      offHours: `
        (last night|at night|all night|half the night|bedtime|bank holiday|half term|honeymoon|off shift|
          sick day|off sick|anniversary|thanksgiving|easter|lunch break|own time|after work|sun lounger)
        @late, @timeOff, (5|6) =am, (in|from) (bed|the bath|my pyjamas|my pajamas|pjs)
        (dinner|kitchen|dining) table
        (on|from) (the|my) (sofa|couch|beach|train home|plane|sidelines|campsite)
        (at|during|from|through) (my|a|the) ~2 (wedding|funeral|party|recital|match|game|barbecue|bbq|
          graduation|cinema|concert|swimming lesson)
        (after|once|while|when) (the|my) (kids|family|baby|children|wife|husband|partner|house)
        @not on call`,
      activity: `
        (laptop|slack|=emails|inbox|work phone|work call|dial in|log on|logged|marking|grading|charting|
          invoices|invoicing|quotes|paperwork|admin|lesson planning|prepping|laminating|spreadsheet|hotfix|
          deploy|debugging|coding|drafting|editing|proofreading|reconciling|stocktake|on site|callout|
          call out|paged|=working|=worked|=marked|=graded|=charted|=edited|=prepped|=drafted|=coded|
          =debugged|redrew|rewrote|redid|rebuilding|reworking|carry on|back online|billing|reports|rota|
          case notes|slides|the deck)
        (do|finish|write|fix|sort|answer|reply to|send|check|review|prep|prepare|update|push|edit|redo|
          rewrite|catch up on|type|read|build|run|file|tweak|polish|make|deal with|join|take) ~3 (@task|
          @meeting|notes|charts|lessons|essays|books|messages|=calls|figures|numbers|delivery|timesheets|
          receipts|resources|@client)
        still (at work|at the office|in the office|in the building|at my desk|on the ward|on the road|
          on the floor|on the phone|here|online|there|*ing)
        (@boss|@client|=work|office|ward|site|dispatch|alarm company) ~2 (call|ring|text|message|email|ping|
          whatsapp|phone|want|need|send)
        (in|at|into|to) the (office|lab|yard|depot|warehouse|studio|clinic)
        (go|come|back|called) (in|into work) (to|for|on|$|anyway|again)
        on the phone (sorting|to work|with work|about|to the), ended up (in|at|back|working|doing)
        (answer|close|fix|chase|ring|restart) ~1 (tickets|buyers|clients|suppliers|server), end up *ing
        approve ~2 (orders|invoices|timesheets), in (my|the) classroom, doing (displays|prep|planning)
        (write|finish) (up|the) ~2 (at|until|after), do the ~1 =work`,
      scheduledEnd: `
        (supposed|meant|due|scheduled|rostered|contracted|paid) (to|until) [be] (@number|finish|leave|off|
          home|end|done|clock|knock|stop)
        (should have|shouldve) (finished|left|been home|been off|ended|gone)
        (shift|day|i|we|clinic|school|shop|kitchen|store|office|surgery|branch|bar|library|site|salon|lab|
          pharmacy|reception) [normally] (end|finish|shut|close|stop) at
        (rota|contract|schedule|roster|timesheet) say, clock (out|off), (coat|jacket) on, off at @number
        (paid for|part time|half day)`,
      overrun: `
        (until|past|gone) [half|nearly|almost|about|after|gone] (@lateHour|12|1|2)
        (get|walk) (home|out|away|off|back) (at|after|around|gone|past|just before) ~2 (@lateHour|12|1|2)
        (=left|=finished|locked up|clocked out|clocked off|logged off) [work] (at|after|around|
          gone) ~2 (@lateHour|12)
        still ~5 at ~1 (@lateHour|6|12), (at|its) @late, @count (hour|h) (late|over|extra)
        (=stayed|kept me|held back|ran over|overran), guess who (stayed|had to stay|was still)
        (car park|carpark|office|building) ~2 (dark|empty|deserted)`,
      sacrifice: `
        miss ~3 (dinner|bedtime|bath time|bathtime|last train|recital|birthday|pickup|tea|match|game|play|
          party|gym|story|sunset)
        (kids|children|baby|everyone|son|daughter|wife|husband) ~2 (asleep|in bed)
        (cancel|bail on|there go|so much for|give up) ~2 (plans|dinner|date|@timeOff)
        (unpaid|not paid|without pay|without me)`,
    },
    exceptions: `
      (game|match|win|score|goal) ~3 (overtime|ot), after =hours of
      (party|drinks|karaoke|pub|dancing|awake|playing|watching|binge) ~5 @late
      @late ~1 (playing|watching|reading|gaming|with the baby)
      (night shift|on nights|rostered|late shift|weekend shift) ... (@late|@timeOff)
      (@late|@timeOff) ... (as per|as rostered|as scheduled|as planned|usual shift), @timeOff shift
      (late|evening|night|saturday|sunday) (shift|rota|service|class|clinic)
      (be|running|arrive|turn up|come in|start|minute|day|week|too|bit) =late
      (rostered|scheduled|usual|normal|regular) ~2 (@timeOff|@late|night)
      (book|approve|request|ask for|plan|before|after|back from|for|next|until|nice|lovely|
        quiet) ~1 @timeOff
      (laptop|phone|emails|slack) ~2 (off|shut|closed|in a drawer|at work|at the office|muted)
      @other stayed (late|behind|on), (over|on|during|gave up) @their @timeOff
      (kick in|close|expire|due) at midnight`,
  },

  'meeting-overload': {
    certain: `
      (@many|endless|constant|nonstop|non stop|pointless|useless|unnecessary|excessive|marathon|
        unproductive|wall to wall|nothing but|never ending|yet another|lots of|@nth) [more|straight|
        separate|status|team|staff|long] @meeting
      back to back ~2 (@meeting|calls), (@meeting|calls) ~2 back to back, back to backs
      @meeting (fatigue|hell|marathon|overload), death by (@meeting|powerpoint), zoomed out
      (meetings|mtgs|zooms|in calls|on zoom|on teams) ~2 (@longDuration|from # to|from # until|nonstop|
        solid)
      @longDuration ~1 (of|in|on|to) (meetings|mtgs|zoom|calls|video calls|teams calls)
      (2|3|4|5|6|two|three|four|five|six) [and a half] (hour|h) ~2 (@meeting|call)
      (90|ninety) minute ~1 (@meeting|call), all day ~1 @meeting
      (@meeting|call) ~3 (run over|run long|overran|overrun|drag|go on and on|go on for|go nowhere|
        take forever|wouldnt end|never ended)
      @meeting ~2 (take|last|run) ~2 (@longDuration|## minute)
      (couldve|could have|shouldve|should have|could of|coulda) been ~2 (email|message|slack|text|memo|
        bullet)
      @meeting (about|to plan|to prepare for|to discuss|to schedule|after) ~3 @meeting, pre meeting
      (day|morning|afternoon|week|calendar|diary) ~3 (packed with|eaten by|lost to|filled with|all|solid|
        of) (meetings|calls|zooms|mtgs)
      meeting heavy, (=call|=meeting|zoom) after (=call|=meeting|zoom)`,
    likely: `
      (calendar|diary|outlook) ~7 (solid|wall|tetris|rammed|jammed|brick|white space|no gap|barcode|
        back to back)
      (talking shop|talkfest|meetinged)
      (@many|wall to wall) ~1 (sessions|invites|workshops|committees|reviews) (today|in a row|back to back|
        $)
      call (to plan|to prepare for|to schedule|about) ~2 call
      sit through ~3 (slides|hours|presentations|updates|another), (run|live|stuck|trapped) (on|in) meetings
      (meetings|meetings again) $ (meetings|more meetings)
      (review|session|workshop|committee|presentation) (overran|ran over|dragged on|went on for|ran from)
      between (meetings|zooms), @meeting (ran|went|went on|lasted) (until|@count hour|from)
      (@nth|another) ~1 (@meeting|=call) (of the day|today|this morning|about)
      (daily|hourly) ~1 (@meeting|=call) (about|on why|to discuss|and a)
      (meetings|zooms) ~3 (every hour|every day|eat|kill|no time), full of meetings
      @meeting be [way|far|@very] (too long|long|boring|endless), (long|boring) [boring] @meeting
      one ~1 (invite|@meeting|=call) after another, @nth ~1 (session|@meeting) (this week|today)
      one (conference room|meeting room|@meeting|=call) to (the next|another)
      (couldve|could have) been ~3 in (chat|slack), (so|too) many calls, because of meetings`,
    concepts: {
      meeting: `
        (committee|subcommittee|workshop|forum|assembly|agenda|powerpoint|conference room|boardroom|
          meeting room|camera on|breakout|icebreaker|post its|sticky notes|away day|refinement|ceremonies|
          webex|=calls|=teams|invites|calendar|=sessions|calibration|moderation|governance|senate)
        @meeting, (round|around) (a|the) table, (on|off) (a|the|one|another) call, in a room
        (all parties|joint|weekly|monthly|regional|governance|steering|team|another) =call, read ~3 slides`,
      excess: `
        (2|3|4|5|6|7|8|two|three|four|five|six|seven|eight) [and a half|solid|straight|full] (hour|h)
        (90|ninety|75|80|100) minute, an hour (each|and a half|on|about|to|of|over|discussing)
        (all|half the|most of the|the whole|the entire|half my|my whole|entire|whole) (day|morning|
          afternoon|week)
        (back to back|wall to wall|end to end|in a row|yet another|no gaps|endless|interminable|marathon|
          ran over|overran|dragged)
        @nth, (three|four|five|six|3|4|5|6) (separate|different|more|of them)
        (from|^) (8|9|10|eight|nine|ten) [=am] (to|until) @number, (twice|times) a day
        (ate|eaten|swallowed|took up) (my|the|by)
        (five|six|seven|four|4|5|6|7) (today|a day|this morning|before lunch)
        (last|go on) (longer than|forever), over an hour, ## (people|attendees|participants), # x a day
        hour (two|three|four|2|3|4) of, @dozens attendees, eat @number hour, x #, every (other|half) ~1 hour`,
      futility: `
        (same thing|same slides|same update|same people|same conversation|in circles|round the same|
          to decide|meet again|reconvene|another one|word for word|of my life|talked at|pointless|useless|
          waste|drone|numb|tedious|waffle|rehash|doodle|glazed|debating|arguing about|wording|font|
          wonder why|on whether|about whether|needed me|for no reason|take turns|kill me|nothing to do with|
          snooze|boring)
        nothing ~2 (decide|agree|achieve|resolve|change|new|to show|to do with me)
        (decide|achieve|resolve|agree|say|contribute|settle|for) nothing, none of (which|them|it)
        sit through, read ~4 (aloud|to us|at us|out loud), @dozens (people|attendees)`,
    },
    exceptions: `
      (useful|productive|great|good|helpful|quick|short|nice) ~4 (@meeting|call)
      @meeting ... (useful|productive|went well|finished early|ended early|cancelled)
      (book|land|secure) @many ~1 @meeting, ^ =meeting (@name|my|up)
      @many ~1 (sales|cold|support|customer|service|emergency) calls
      (took|answered|handled|made|taking|answering) ~2 =calls, call (me|him|her|it|my|them|in|out)
      =teams (notification|message|ping|chat)`,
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
      (@not|@cant|no) ~3 (clear|uninterrupted|straight|solid) (minute|hour|stretch)`,
    likely: `
      (keep|@not stop) (dropping|popping|stopping|walking|barging|wandering|coming|leaning) (by|over|in|
        up to|to my)
      (keep|@not stop) (pinging|messaging|bugging|pestering|bothering|disturbing|distracting|knocking|
        barging|ringing|buzzing|asking me)
      (distracted|sidetracked|derailed|disturbed) by, (noisy|loud|chatty) (office|open plan|@peer|temp)
      distractions
      (got a minute|got a second|while youre here|sorry to bother|revolving door|piccadilly circus|
        grand central)
      tap ~3 shoulder, (moment|minute) [of] peace
      @not (leave me alone|leave me be|let me work|let me finish a), stop start
      @cant ~1 (hold|finish|complete|keep) (a|one) ~1 (thought|sentence|in my head)
      @cant get @number minutes, (pull|drag|call|yank) [me] (away|off|out of) ~6 (twice|times|again|every)
      (drop|stop|leave) what @iam doing
      (each time|every time|whenever|just as|as soon as) (i|ive|id) ~6 [$] (someone|@alert|the @alert|
        the door|a customer)
      every (@number|few|couple of) (minute|second) [$] (someone|a customer|the @alert|the door|theres|
        another)
      (question|someone|customer|knock|request|@alert|ask me) ~3 every (@number|few) (minute|second)
      (people|they|everyone|customers|staff) keep (talking|chatting|asking|calling)
      (@cant|@not|no) [get] [a] clear run
      (walk ins|drop ins|calls|questions|visitors|noise|@alert) (wreck|ruin|eat|kill|derail|shred|hijack|
        chop|destroy)
      train of thought, (break|kill|wreck|ruin|shred|there go) my @focus
      @cant (concentrate|focus|think) (with|over|because of|for the), too (noisy|loud) to
      keep (sticking|putting|poking) @their head, lose my (place|count) ~2 (again|times|over and over)
      keep (yanking|pulling|dragging|calling) me (off|away|out)
      (people|someone) (come|keep coming) (up|over|by|in) to (ask|chat), @iam disturbed`,
    concepts: {
      source: `
        (knock|barge|pop in|wander in|walk in|walk up|lean in|lean over|burst in|chime in|drop by|drop in|
          stop by|come over|come up to|head in|to my desk|at my desk|by my desk|at the door|at my elbow|
          visitors|errand|tannoy|announcement|alarm|intercom|=calls|texts|popups|jackhammer|hammering|
          banging|speakerphone|on speaker|noisy|noise|loud|loudly|blaring|blasting|chatter|chatting|chatty|
          whistling|humming|singing|crunching|barking|beeping|buzzing|ringing|racket|din|open plan|
          open office|builders|full volume|full blast|quick question|wheres the|answering the phone|
          sent out for|sent for|tap on|narrate|out loud|hover|pester|walk ups|shouting|coughing|speaker|
          drill|music|questions)
        @alert
        (people|someone|everyone|they|@occupation|@client|@peer|kids) ~2 (ask|want|need) (me|where|for|if|
          something|things|a|about|to)
        (get|be) (called|pulled|sent|dragged|summoned|fetched|stopped|grabbed) (to|into|out|over|away|off|
          for|by|onto)
        (call|pull|send|drag|grab|stop) me (to|into|out|over|away|off|for|onto)
        (phone|bell|buzzer|door) (ring|go), come by, (chat|talk) at me, the (hatch|door) (go|or), =appears`,
      repetition: `
        (constantly|constant|nonstop|non stop|endless|incessant|over and over|all day|all morning|
          all afternoon|all shift)
        every (#|two|three|five|ten|twenty|thirty|few|couple of|other) (minute|second), (every|each) time
        (whenever|as soon as|the second|the moment|the minute) i, (@many|##) [separate|different] times, x #
        @nth time, keep *ing, @not stop *ing, (through|during) every [single]
        (three|four|five|six|#) different people, $ repeat $`,
      lostFocus: `
        (distract|distraction|disturb|derail|sidetrack|fragmented|chopped|scattered|start over|start again|
          restart|recount|reread|from the top)
        @cant ~1 (concentrate|focus|think|hear|get going|get into|get anything|settle|finish)
        lose (my|the) (place|count|thread|focus|rhythm|thought|class|room), lose (track|count|focus)
        same (paragraph|line|page|sentence|email|row|column|cell|clause|count), forget (what|where) i
        never (get going|get back|finish), (tea|coffee) ~2 cold, (no|zero) @focus, never got *ed
        lose my ~1 (again|each time|every time), keep (rereading|recounting|restarting|losing)
        (same|first) (letter|sentence|form|note), (focus|work) in ~2 (bursts|fragments|chunks|scraps)
        find my (line|place) again, not one ~1 thought`,
      focusedWork: `
        (halfway through|in the middle of|midway through|mid|in the zone|deep work|focus time|focus block|
          headphones on)
        (trying|tried|sit down|settled) to (write|count|focus|read|concentrate|think|work|finish|code|mark|
          reconcile|do|draft|calculate)
        while @iam *ing, get (into|in) (the|a|my) (flow|zone|groove|rhythm|stride)`,
    },
    exceptions: `
      (service|power|supply|network|signal|internet|connection|business) ~2 (interruption|interrupt)
      i interrupted, interrupted sleep, (pull|call) it off
      (phone|slack|notification|radio|=teams) ~2 (off|silent|quiet|muted|away|on silent)
      (mute|silence|turn off) ~1 @alert, @alert @not (ring|go|buzz|ping) ~1, ask for me, ## =calls`,
  },

  'unclear-direction': {
    certain: `
      (unclear|vague|conflicting|contradictory|confusing|ambiguous|shifting|changing|fuzzy|woolly|muddled|
        competing|inconsistent|cryptic) ~1 (@brief|feedback|answers)
      mixed (signals|messages)
      @brief ~4 (unclear|vague|conflict|contradict|confusing|ambiguous|keep changing|keep shifting|
        changed again|all over the place|a mystery|undefined|clear as mud|@not clear|tbd|change every|
        change daily|change constantly|constantly changing|always changing)
      (priority|requirement|scope|brief|spec|roadmap) [have|get] (changed|shifted|flipped)
      change @their mind ~4 (again|time|twice|every|daily)
      keep changing (@their mind|what|direction|the @brief)
      (no|zero|without|lack of|little|without any) [clear|real|proper|actual] (direction|guidance|brief|
        spec|clarity|instructions|requirements|priorities)
      no clear (@brief|owner|answer|vision)
      (goalposts|goal posts|moving target|scope creep|left hand doesnt|make it pop|know it when ~1 see it)
      what (done|good|success) (look|mean|would look), everything be ~1 (priority|urgent|p0|p1)
      (say|tell me|want) one thing ... (another|other|opposite|something else|different)
      (poor|bad|no|lack of|terrible|zero) (communication|direction|vision|planning) from
      lack (direction|clarity|vision), depend [on] (who|which|what day) ~2 (ask|it is), clear as mud
      move the goal, @brief ~1 change (all the time|frequently|often|weekly|on a whim|too often|a lot)
      (roles|responsibilities|@brief) ~3 (@not|poorly|ill|badly) [well|clearly] (defined|communicated|
        explained)
      @not (provide|give) [any|clear|me] (direction|guidance|instructions|requirements)
      (constant|endless) (changes|pivots) (in|of|to|$)`,
    likely: `
      @unsure ~1 what (he|she|they|@role|the @role|my @role|anyone) ~1 (want|mean|expect|need|be asking)
      @unsure ~1 (what|which|who) ~4 (supposed|meant|expected|building|aiming|priority|prioritise|
        prioritize|@brief)
      @nobody ~2 (know|tell me|say|agree|decide|explain|define) [on] (who|what|which|whose|whether)
      whose (job|responsibility|call), who (own|be in charge|be responsible|i report to), whos in charge
      which (is it|one is it|one do i|do i follow), who do i (listen|report|believe|follow)
      depend [on] (who|which ~1) you, (all|just|still|left) guessing, (fly|work) blind, straight answer
      pulled in ~2 directions, make up (your|@their) mind
      one ~2 (say|want|tell) ... (the other|another) ~1 (say|want|tell)
      (say|want|tell me|ask for) ~3 opposite, contradict, (say|want|tell me) different things
      another (pivot|u turn|change of direction|new priority)
      (pivot|change direction|plan changed) ~3 again, whatever that mean, none the wiser, flip flop
      told one thing, (mine|my job|my responsibility|ours) or (not|his|hers|theirs|someone)
      both (marked|labelled|called) ~1 (final|urgent|priority)
      @not (tell|say|explain|decide) [me] (what|which|if|whether) (he|she|they|its|it be) ~3 (want|mean|
        need|or)
      back to (the original|version 1|v1|option a|plan a)
      not what (he|she|they|@role) ~1 (=meant|had in mind)
      @nobody ~2 (decided|defined|explained|clarified) $, =says (the|one) ... =says (the other|another)
      no [more|agreed|written|real] (scope|brief|spec|detail than), @not (say|explain|tell me) (how|what) $
      @brief (make no sense|@not make sense|be anyones guess|be a mess|be missing), what do ~3 even mean
      (not clear|unclear|no clarity on|confused about) (who|what|which|my role|the @brief)
      (told|asked) to ... (what ~1 $|how $|which ~1 $|meaning what), so (is it|are we|do i|do we) ~4 or
      no wait, (plan|story|answer|rules|target|design) keep changing, meaning what, pick one [guys|please] $
      @unsure the @brief, @nobody ~2 (state|name|know|explain|define) the @brief, different idea of what
      be more strategic, (two|2|three) ~1 (managers|bosses) ... (follow|other is), no job description
      (give|get) [me] (a different answer|different answers), both been told
      (thats|that be) the (entire|whole) (brief|spec|ticket), (out of scope|in scope) again
      @unsure what to (work on|prioritise|prioritize), (task|ticket|role) be (not clear|unclear|vague)
      @number different (answers|instructions)`,
    concepts: {
      instruction: `
        (says|=said|told|tells|=wants|=wanted|asked for|asks for|insists|reckons|decided|announced|memo|
          ticket|email|note|rule|plan|planogram|template|format|process|handbook|manual|work order|docket|
          chart|=orders|request|feedback|vision|target|role|task|assignment|rubric|sop|head office|@boss)
        @brief`,
      inconsistency: `
        (=says|=wants|=said) ~6 $ ~2 (=says|=wants)
        (monday|tuesday|yesterday|last week|this morning|first) ~5 (say|want|it be|its|tell) ... (wednesday|
          thursday|friday|today|now|this week|afternoon|by lunch|then)
        (change|switch|flip|reverse|rewritten|rewrite|revise|scrap|swap) ~3 (again|twice|daily|back|times|
          overnight|halfway|mid)
        (conflicting|contradictory|contradict|u turn|pivot|about face|reversal|neither)
        (two|2|@many) [different|separate] (versions|answers|ways|sets|lists|plans|stories|owners|managers|
          bosses|people telling)
        change (@their|its) mind, but ~2 $ ~1 but, (ask|tell) ~8 [$] then (tell|say|ask|that)
        (monday|yesterday) ~4 $ (tuesday|wednesday|thursday|friday|today), think ~4 $ ~1 think`,
      vagueness: `
        (vague|vaguely|unclear|ambiguous|cryptic|woolly|fuzzy|undefined|unspecified|tbd|tbc|vibes|buzzwords|
          napkin)
        no (detail|context|description|explanation|dimensions|measurements|examples|criteria|definition|
          scope|owner|address|drawing|plan|date|budget|acceptance|specifics|further)
        just (say|figure it|work it|sort it|make it|do something|handle it|wing it|run with)
        use (your|my) (judgement|judgment|initiative|common sense), youll know
        (do|want|make|write|need) something (on|about|with|for|more)`,
      confusion: `
        (confused|confusing|confusion|guessing|guesswork|clarify|clarification|psychic|decipher|baffled|
          pick one|which one|meaning what|of what $|what exactly|mine or|or not $|or what $|than what|
          for what $|to what $|in the dark|know less)
        @unsure ~2 (what|which|who|whose|whether|if|where|how)
        which ~2 (win|is right|is it|do i|am i|to follow|to use|count|come first|applies), what do ~2 mean
        what (am i|are we|@iam|=were|we be) ~1 (supposed|meant|doing|building|for)
        (^|so) (are we|do we|do i|am i) ~6 or, @nobody ~2 (know|sure|say|tell|explain|decide|own)
        my (guess|best guess), ^ ~1 what $, @i ask (which|what|who|whether)`,
    },
    exceptions: `
      what ~5 (with my life|with my career), (career|life) (direction|goal|plan)
      (a|very|nice|finally|with|really) (clear|detailed|precise) ~1 @brief`,
  },

  blocked: {
    certain: `
      (=blocked|stalled) (on|by|until|all|for|since|waiting|because), (@im|still) =blocked
      (blocker|roadblock|bottlenecked), twiddle ~1 thumbs, dead in the water, nothing (i|we) can do until
      (@task|=work|everything|job|order) ~3 (=blocked|stalled|on hold|held up|in limbo|at a standstill|
        stuck|frozen|to a halt)
      locked out of ~2 (@system|account|everything)
      (wait|chase) ~3 (on|for) ~3 (@prerequisite|legal|finance|procurement|=it to|=hr|vendor|supplier|
        inspector|compliance|qa|review|maintenance|pharmacy|head office|another team)
      wait ~6 to (approve|sign|review|unlock|grant|authorise|authorize|release)
      (still no|still @not have|still @not got) ~2 @prerequisite
      @system [#] [be|go|have been] (down|offline) [for] (@longDuration|since)`,
    likely: `
      @cant ~6 (until|without|unless), (stuck|stumped|waiting) on, (still|@im) (stuck|stumped)
      stuck (waiting|until), hit a [brick] (wall|dead end), (no|zero) (progress|headway|access)
      still waiting
      (standstill|holding pattern|hands be tied|on ice|dead stop|to a halt|backorder|back order|
        tried everything|out of ideas|bang my head)
      (sit|stuck|held) (in|with|at|by) [the] (review|legal|approval|procurement|customs|finance|compliance)
      (legal|customs|finance|procurement|compliance|security|=it) ~2 (holding|sitting on)
      (@prerequisite|@task) ~3 (pending|unreviewed|unsigned|unapproved)
      (@not|@nobody) ~1 (approved|signed off|reviewed|authorised)
      @cant (start|proceed|continue|move forward|go ahead|go any further|log in|do my job)
      everything [else] (depend|hang|wait), hold (up everything|everything up|me up)
      @prerequisite ~3 @not ~1 (arrive|come|turn up|show up|delivered|here|back|ready)
      (nothing|@nobody) ~2 (move|happen|start|go out|ship|proceed) (until|without)
      so nothing (move|ship|go|can|get|happen)
      (ready|done|finished|built|written) ~3 [$] but ~3 (until|without|waiting)
      (paused|parked|suspended) (until|pending)
      (stand|sit) (around|idle|about) ~3 (waiting|until|because|all)
      no (login|laptop|account|@prerequisite) (yet|still), (no|@not) ~5 [$] so (we|i) (@cant|sit|wait|stand)
      no ~1 @prerequisite ~3 [$] [so|means] no ~1, @cant do (a thing|anything|any work)
      (chased|chasing) ~4 (@nth|@many times|again|twice)
      wait for ~3 to (reply|respond|answer|confirm|decide|send|fix|get back|finish)
      (@task|=work) [be] (parked|paused|stopped), (orders|@task) be sitting
      (portal|system|vpn|erp|server|network) [be|go] =down (again|so|all), @not *ing anything until
      too (windy|wet|icy) (for|to), @not allowed to ~3 until, have sat on my
      no ~1 from the ~1 [$] [so] no ~1, without access to, only (person|one) (with|who has) the ~1 be`,
    concepts: {
      standstill: `
        @cant ~1 (do|work|start|finish|run|test|ship|send|submit|file|close|book|order|print|cook|serve|
          pour|fit|install|load|unload|leave|move|go|deploy|merge|release|publish|process|pay|invoice|bill|
          discharge|dispense|open|access|get in|get into|progress|build|paint|plaster|lay|sign|complete|
          issue|take|sell|check|begin|touch|use|scan|dig|plant|harvest|exchange)
        no way (to|of)
        (stand|sit|hang|wait) (around|idle|about|in the van|in the cab|on my hands|there|outside|
          at the gate|at the dock)
        (idle|stuck|stalled|delayed|halted|paused|parked|grounded|stranded|frozen|=stopped|shelved|=blocked|
          limbo|on hold|held up|rained off|winded off|nothing to do|nothing moves|nothing moving|
          going nowhere|sweeping|day wasted|dead end)
        so (no|nothing|@nobody), @cant ~1 (a single|anything|a thing)`,
      dependency: `
        (wait|await|chase|pending|nudge|follow up|ghosting|ghosted|on leave|on holiday|in the queue|
          under review|in review|in transit|sitting on|sat on|has had|only one who|still silent|off grid|
          unreachable|awol|vanished)
        (until|unless) (the|they|he|she|someone|it|we get|i get|i hear|a|@role|@name|legal|finance)
        (no|without|missing|need|out of) [the|a|any|their|his|her|one] ~1 @prerequisite
        no (reply|response|answer|eta|word|sign of|update|news|date)
        (@not|@nobody|yet to) ~2 (reply|respond|answer|send|sign|approve|arrive|show|turn up|release|
          deliver|come|confirm|grant|issue|review|return|ready|here|finished)
        not (up|back|down) from, and counting, only ~1 (has|can)`,
      outage: `
        @system ~3 (down|off|out|crash|offline|dead|die|freeze|broken|=broke|expired|fail|jam|bust|locked|
          playing up|tripped|unavailable)
        (error|bug) ~2 @cant`,
      provider: `
        (supplier|vendor|council|customs|insurer|insurance|legal|inspector|lab|contractor|landlord|bank|
          finance|procurement|=hr|helpdesk|security|compliance|head office|pharmacy|maintenance|engineer|
          architect|surveyor|solicitor|courier|manufacturer|app store|ethics|reviewer|approver|court|
          @prerequisite)`,
      duration: `
        @longDuration, (still|since|yet|again), (day|week) @number, @nth (day|week|time|email|reminder)`,
    },
    exceptions: `
      (=blocked|stuck|held up|standstill) ~3 (traffic|train|bus|motorway|highway|lift|elevator|snow|airport|
        my head|@meeting|behind)
      (traffic|road|nose|drain|toilet|sink) ~4 (=blocked|standstill|stuck)
      =blocked (out|off|time|my calendar|the morning|the afternoon|@count hour|him|her|them)
      (beta|ad) blocker, (clear|remove|resolve|fix) ~2 (blocker|roadblock)
      wait on ~1 (table|customer|guest)
      @cant (wait|sleep|have|live|go home|go a|get a|get through|finish a|do a) ~5 (until|without|on|for)
      @cant wait, waiting (room|list|area|staff|tables), (customers|patients|people|queue|guests) ~1 waiting
      so no (hurry|rush|stress|pressure|problem|worries|need), @cant work out
      @cant ~6 without (someone|being|the phone|a customer), =blocked (drain|toilet|sink|pipe|nose)
      stuck in ~4 (@meeting|calls)`,
  },
};
