import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    certain: `(tight|impossible|unrealistic|insane|crazy|brutal|hard|aggressive|ridiculous|looming|unreasonable|constant|short|strict|urgent) (deadline|timeline|turnaround|timeframe)
      (miss|blow|chase|race|rush|stress|panic|worry|anxious|dread|behind|past|against|pressure|drown|struggle) ~4 (deadline|due date|cutoff|sla)
      deadline ~4 (loom|approach|pressure|stress|crunch|hell|kill|close|creep|slip|missed|tight|pile|near|unrealistic|impossible|insane|today|tonight|tomorrow)
      (@many|two|2) deadlines, (on|under) [a] deadline, deadline (day|week), (@not|@cant|no way) ~4 (make|hit|meet) ~2 (deadline|date|cutoff|launch)
      (deadline|date|inspection|@task) ~3 (move|bring|pull|bump) (up|forward|earlier), (move|bring|pull|bump) ~2 (deadline|date|inspection|launch|release|go live|opening) (up|forward|earlier)
      (race|against|beat) the clock, race against time, down to the wire, under the gun, crunch (time|mode|week), time (pressure|crunch), behind schedule
      (rush|scramble|race|sprint|hurry) to (finish|submit|hit|deliver|ship|file|complete|close|wrap), (want|need) it [done] yesterday`,
    likely: `run out of time, time be running out, clock [be] ticking, cut it (close|fine), @task ~2 (overdue|past due), rush (job|order)
      (@not|no way) ~6 (finish|done|ready|make it) (in time|on time|by), only [have|got] @count (hour|day) (to|left|until|for), (minute|second) to spare`,
    strong: `deadline, due [on|by|at|in] (@soon|#|@count), nowhere near (ready|done|finished), (not|never) (gonna|going to) make it, (move|bring|pull) ~3 (forward|up by|earlier)`,
    medium: `(due|cutoff|overdue|sla|cut off), (panic|panicking|panicked|frantic|frantically|freaking|sweating|feel sick|heart in my|heart pounding|heart racing)
      (rush|scramble|racing|sprinting|hurry|like mad|mad dash|flat out)
      (closes|shuts|opens|leaves|launches|ships|starts|arrives|lands|coming|doors|go in|go out|go live|go to print|pickup|collects) [be] [at|on|in|by] (@soon|#|@count)
      (@task|inspection|inspector|opening|hearing|trial|wedding|event|exam|show|handover|close|payroll|auditors) [be] [moved] [at|on|by|to] (@soon|at #)
      (have to|need|want|must|promised) ~5 (by|before) (@soon|#), @count (minute|hour|day|week) (left|away|late|behind|to go|until|to do|to finish)
      (@not|barely|nothing|none) ~2 (started|ready|done|finished|written|drawn|built|touched|printed|packed), still ~2 (blank|empty|to do|to go|in pieces|wet|not)
      (untouched|unfinished|unwritten|unmarked|half done|half built|half written|only half|left to), last minute, the clock, (in|on) time, beg ~3 extension`,
    weak: `@soon, (still|only|half|behind), @upset, (pressure|no way|impossible|not moving|wont move)`,
    exceptions: `(deadline|due date) ~3 (extend|relax|pushed back|moved back|pushed out|postponed|lifted), due to, (rent|baby|bill) ~2 due, (lunch|dinner|morning) rush, rush hour
      (deadline|due) ... (plenty of time|loads of time|lots of time|no rush|no stress|on track|breathing room|already done|relaxed|no panic|no pressure|ages away), (ahead of|before|met|hit) ~1 deadline`,
  },

  overload: {
    certain: `(swamped|overworked|overstretched|understaffed|shorthanded|undermanned|inundated|overwork|understaffing), @im (overloaded|slammed), snowed under, (short|under) (staffed|handed), over worked, work overload
      (too|so) much (=work|to do|on my plate|paperwork|admin|marking|grading), too much on $, (a lot|more|enough) on my plate, too (much|many) for (one|two|just)
      too many (@task|@unit|hat|responsibility|things to do|things at once|plates), (drown|bury) (in|under) ~2 (@task|@unit|=work|admin)
      up to my (eyes|ears|neck|eyeballs), (spread|stretch) ~2 thin, (rushed|run) off my feet, skeleton (crew|staff), staff shortage, one of me, only have two hands
      (heavy|huge|insane|crazy|impossible|unmanageable|massive|ridiculous|unrealistic|excessive|high|double|brutal|overwhelming) (workload|caseload|work load)
      (do|cover|carry|juggle) ~1 (two|2|@many) [peoples|different] (jobs|roles|=work|desks|sections|wards|routes|stations|classes|projects), (=work|job|workload) of (two|2|@many)
      on top of (mine|my own|my usual|my normal|my regular|my actual), (as well as|plus) (mine|my own), not enough (hours in|hands|staff|of me|of us)
      (list|inbox|queue|backlog|pile|=work|tickets|orders|tasks|emails|requests|paperwork) ~3 (pile up|piling|stack up|keep growing|keep coming|never end|endless|overflowing|out of control|get longer|only grow|doubled)
      (mountain|avalanche|flood|tsunami) of ~1 (@task|@unit|=work|admin)`,
    likely: `(overwhelmed|overloaded|drowning), @cant (keep up|keep on top|get through it all|get round|get to them all|fit it all|do it all), head above water, (at|over|beyond) capacity, in the weeds
      (@not|no) ~3 (time|chance) to [even] (eat|pee|breathe|sit), (run|cover|work|handle|do|have) the (whole|entire) ~2 (alone|solo|myself|on my own)
      (dump|pile) ~4 on (me|my desk|my plate), no backfill, (inherit|absorb) ~3 (workload|caseload|accounts|duties), more ~2 than (i|we|one person|anyone) (can|could), (spin|drop) ~2 plates, wear ~2 hats
      (come|arrive|grow|land|pile) ~1 faster than, every ~2 i ~2 [$] ~1 @count more, @count @staff (down|short|out|off|called), (down|short) @count @staff`,
    strong: `(workload|caseload|work load), never (catch|caught) up, (only|just) (me|one of us|two of us|2 of us), @count @staff (for|and|to) ##, ## ~2 [$] [and|for|with|between] [only|just] (one|two|1|2|three|3) (@staff|of us)`,
    medium: `## ~1 (@unit|@task|unread|behind), (inbox|queue|list|ratio) ~2 ##, @many (patients|tables|projects|accounts|classes|cases|jobs|sites|clients|admissions), (too|so) (many|much)
      (call out|call in sick|call off|off sick|out sick|no show|quit and|never replaced|not replaced|vacancy), (by myself|on my own|to myself|alone|solo|single handed|one person)
      (nonstop|non stop|relentless|flat out|slammed|buried|rammed|chaos|mayhem|overflowing|overwhelming|piling|stacked|backed up|out the door|to the floor), (juggle|spinning|at once|at the same time|on top of)
      (cap|normal|usual|usually|normally|max|limit|supposed to|meant to|should) ~3 #, (physically|humanly|not) (possible|impossible|doable|safe|sustainable), =covering, (another|extra|more|add) ~1 (@task|@unit|=work)`,
    weak: `(queue|backlog|list|inbox|pile|behind), (no|skip|miss) (lunch|break), (plus|both|double|triple|as well), (no way|impossible|@cant), @upset`,
    exceptions: `(overwhelmed|overloaded) (by|with) ~2 (kindness|gratitude|joy|love|support|thanks), (@system|circuit|socket|lift|elevator|pallet|trailer|motor) ~2 overloaded, overloaded (@system|circuit|socket|pallet|trailer)
      slammed (the|my|his|her|a|into|on|it|shut|by|for), (too|so) (many|much) (@meeting|coffee|cake|food|fun|better), (cleared|closed|finished|marked|graded|sold|all) ~1 ##`,
  },

  'after-hours': {
    certain: `(overtime|ot), (after|out of|outside|outside of) [work|working|office|business] =hours, off the clock, (stay|work|kept me|kept us) [@very] (late|behind), (stay|work) ~1 @count (hour|h|minute) (late|past|after|over|extra)
      (work|at work|in the office|at my desk|on site|mark|grade|chart|code|debug|edit|in the lab) ~4 (until|past) [almost|nearly|gone|about|after] @late, (=stayed|=worked|=working) [on] (until|past) ~1 @lateHour
      (leave|get out of) (work|the office|office|site|the ward) (at|after|around|past) @lateHour, (log|clock|sign) (off|out) (at|after|around) @late
      work [on|through|over|all|most of|into|during] [the|my|a|this|every|another|both] [whole|entire] @timeOff, work (all|through the|into the|half the) night, work through (lunch|dinner|my break|my lunch)
      (weekend|evening) =work, (long|extra|unpaid|crazy|insane|excessive) [work|working] =hours, midnight oil, (take|bring) ~1 (=work|marking|grading|paperwork) home, (paged|pager) ~3 at #
      (call|drag|ring|rang|text|message|email|ping|page|slack|phone|come in|go in) ~4 (on|during) [my|a] [one|only] (day off|night off|leave|pto|annual leave|rest day)
      (50|55|60|65|70|75|80|90|100|sixty|seventy|eighty) (hour|h) [a|per|this|work] week, (13|14|15|16|17|18|fourteen|fifteen|sixteen) (hour|h) (day|shift|on|today), (11|12|eleven|twelve) (hour|h) day
      (no|zero|poor|bad|terrible|horrible|awful) work life balance, (pull|stay for|turn into) a double`,
    likely: `all nighter, another late (night|one|finish), late nights, log (back on|back in), there go my @timeOff, stay (after|past|on after|over), last (one|person) (in|out of|to leave)
      @not (leave|get out|get home|finish|log off|clock out|get away) ~3 until ~1 (@lateHour|#), (past|after) ~2 (end of my shift|my shift ended|shift end|finish time|clock out|home time|contracted hours|closing time)
      (supposed to|meant to|due to|should have|shouldve) (finish|leave|be off|be home|end|clock out|clock off|knock off) (at|by), (shift end|shift finish|clock out|clock off) at (#|@count) ... (until|left at|got out|still)`,
    strong: `(at|until|past|gone|after) [almost|nearly] @late, (give up|lose|spend|so much for|cancel|ruin|eat) ~4 @timeOff, (day off|night off|on leave|on holiday|on vacation|pto|annual leave|honeymoon|off duty|sick day)
      (after|once) the kids ~3 (bed|asleep|down), miss ~3 (dinner|bedtime|bath time|last train|last bus|recital|birthday), @not even on call`,
    medium: `@late, @timeOff, (laptop|slack|emails|work phone|work call|dial in|log on|log in|marking|grading|charting|invoices|paperwork|lesson plans|spreadsheet)
      (in bed|from bed|after dinner|during dinner|at dinner|dinner table|kitchen table|beach|sun lounger|poolside|birthday party|sofa|bath)
      still (at work|at the|in the|at my|on the|on site|here|working|online|there), (unpaid|for free|own time|not paid), (=stayed|kept me|held back|called in|called back|called out to), (get|got) (home|out|away) at
      (@boss|@client|=work) ~1 (call|rang|ring|text|message|email|ping), until [half] (#|@lateHour)`,
    weak: `(answer|reply|finish|fix|prep|catch up|write|working), (@task|@meeting|on site|office), @upset`,
    exceptions: `(game|match|win|won|score|goal) ~3 (overtime|ot), (the|an|our|with|from) =ot (said|came|and|team|assessment|referral|student), after =hours of
      (party|drinks|karaoke|pub|dancing|awake|playing|watching|binge) ~5 @late, @late ~1 (playing|watching|reading|gaming|with the baby), (night shift|on nights|rostered|late shift|weekend shift) ... (@late|@timeOff), (@late|@timeOff) ... (as per|as rostered|as scheduled|as planned|usual shift), @timeOff shift`,
  },

  'meeting-overload': {
    certain: `(@many|endless|constant|nonstop|non stop|pointless|useless|unnecessary|excessive|marathon|unproductive|wall to wall|nothing but|never ending|yet another|lots of|@nth) [more|straight|separate|status|team|staff|long] @meeting
      back to back ~2 (@meeting|calls), (@meeting|calls) ~2 back to back, back to backs, @meeting (fatigue|hell|marathon|overload), death by (@meeting|powerpoint), zoomed out
      (meetings|mtgs|zooms|in calls|on zoom|on teams) ~2 (@ages|from # to|from # until|nonstop|solid), @ages ~1 (of|in|on|to) (meetings|mtgs|zoom|calls|video calls|teams calls)
      (2|3|4|5|6|two|three|four|five|six) [and a half] (hour|h) ~2 (@meeting|call), (90|ninety) minute ~1 (@meeting|call), all day ~1 @meeting
      (@meeting|call) ~3 (run over|run long|overran|overrun|drag|go on and on|go on for|go nowhere|take forever|wouldnt end|never ended), @meeting ~2 (take|last|run) ~2 (@ages|## minute)
      (couldve|could have|shouldve|should have|could of|coulda) [just] been ~2 (email|message|slack|text|memo|bullet), @meeting (about|to plan|to prepare for|to discuss|to schedule|after) ~3 @meeting, pre meeting
      (day|morning|afternoon|week|calendar|diary) ~3 (packed with|eaten by|lost to|filled with|all|solid|of) (meetings|calls|zooms|mtgs)`,
    strong: `(meetings|mtgs|zooms|syncs|recurring invites), (calendar|diary|outlook) ~4 (solid|wall|tetris|packed|rammed|jammed|gap|booked|brick|full|white space)`,
    medium: `@meeting, (committee|workshop|agenda|slides|powerpoint|conference room|boardroom|on mute|camera off|invites|headset|in a room|round a table|action items|icebreaker)
      (no|zero|without a|not one) (decision|agenda|outcome|conclusion), (nothing ~2 decided|decide nothing|achieve nothing|resolve nothing|nothing to do with me|same ground|in circles|to decide|to agree|meet again)
      (pointless|waste|never get back|droned|numb|word for word|eaten by|ate my|ate the|swallowed), (actual|real) =work, (sit|sat) through, back to back, then ~5 [$] then, read ~4 (aloud|to us|at us)`,
    weak: `(@ages|## minute), (call|discuss|talk|session|update), (another|again|more|long), @upset`,
    exceptions: `(useful|productive|great|good|helpful|quick|short|nice) ~4 (@meeting|call), @meeting ... (useful|productive|went well|finished early|ended early|cancelled|canceled), (book|land|secure) @many ~1 @meeting, (at|room|floor|year) # @meeting, ^ =meeting (@name|my|up)`,
  },

  interruptions: {
    certain: `(interruption|interrupt), @cant hear myself think, (break|lose|kill|wreck|ruin|shatter|derail|destroy|there go) ~1 (concentration|flow|train of thought), context switch
      (constant|endless|too many|so many|nonstop|non stop) (distraction|ping|notification|walk ins|phone calls), quick questions, shoulder taps, (no|zero) (focus time|deep work)
      keep (getting|being) (pulled|dragged|called|pinged|distracted|disturbed|sidetracked|stopped|paged|bothered)
      @alert ~4 (@not stop|keep ringing|keep going|keep pinging|keep buzzing|off the hook|blow up|nonstop|non stop|constantly|@not shut up)
      (@not|@cant|no) ~3 (minute|hour|moment) (of peace|of quiet|without someone|without a|without being|uninterrupted), (@not|@cant|no) ~3 (clear|uninterrupted|straight|solid) (minute|hour|stretch)`,
    likely: `keep (dropping|popping|stopping|walking|barging|wandering|coming) (by|over|up to|to my), keep (pinging|messaging|bugging|pestering|bothering|disturbing|distracting|knocking|popping|barging)
      (distracted|sidetracked|derailed|disturbed) by, (noisy|loud) (office|open plan|coworker|colleague), (break|kill|wreck|ruin|there go) my focus`,
    strong: `@cant ~1 (concentrate|focus|hold a thought|finish a thought|finish a sentence|finish one|finish a single), lose (my|the) (place|count|thread|focus), (quick question|quick one|quick favour|quick favor|got a sec|got a minute|got a second|can you just|while youre here|sorry to bother)
      every (#|two|five|ten|few|couple of|other) (minute|second), (pull|drag|call|yank) [me] (away|off), (get|be) (called|pulled|sent|dragged) (to|into|out|over), (every|each) time i, tap ~3 shoulder, drop everything`,
    medium: `@alert, (knock|barge|pop in|wander in|walk ins|drop by|stop by|drive by|head round|to my desk|at my desk|by my desk|at the door|at my door|visitors|errand)
      (drilling|jackhammer|hammering|speakerphone|on speaker|noisy|noise|loud|loudly|blaring|chatter|chatting|whistling|humming|barking|racket|open plan|open office|leaf blower), (distract|distraction|disturb)
      (@many|##) [separate|different] (times|people), x #, (start over|start again|restart|recount|reread|same paragraph|same line|same page|same sentence|one paragraph), (halfway through|in the middle of|mid|in the zone|trying to write|trying to count|trying to focus)`,
    weak: `(ring|rang|buzz|beep|squawk|go off), (all day|all morning|all afternoon|every time|constantly|keep|again|so far), (someone|somebody|people|everyone), (ask|question)`,
    exceptions: `(service|power|supply|network|signal|internet|connection|business) ~2 (interruption|interrupt), i interrupted, interrupt (handler|routine), interrupted sleep, (pull|call) it off`,
  },

  'unclear-direction': {
    certain: `(unclear|vague|conflicting|contradictory|confusing|ambiguous|shifting|changing|fuzzy|woolly|muddled|competing|inconsistent|cryptic) ~1 (@brief|feedback|answers), mixed (signals|messages)
      @brief ~4 (unclear|vague|conflict|contradict|confusing|ambiguous|keep changing|keep shifting|changed again|all over the place|a mystery|undefined|clear as mud|@not clear|tbd|change every|change daily|change constantly|constantly changing|always changing)
      (priority|requirement|scope|brief|spec|roadmap) [have|get|just] (changed|shifted|flipped), change @their mind ~4 (again|time|twice|every|daily), keep changing (@their mind|what|direction|the @brief)
      (no|zero|without|lack of|little|without any) [clear|real|proper|actual] (direction|guidance|brief|spec|clarity|instructions|requirements|priorities), no clear (@brief|owner|answer|vision)
      (goalposts|goal posts|moving target|scope creep|left hand doesnt|make it pop|know it when ~1 see it), what (done|good|success) (look|mean|would look)
      everything be ~1 (priority|urgent|p0|p1), (two|2|@many) (different|conflicting|opposite) (answers|instructions|directions|priorities|briefs), (two|2|@many) (bosses|top priorities|number one)
      (say|tell me|want) one thing ... (another|other|opposite|something else|different)`,
    likely: `@unsure ~1 what (he|she|they|@role|the @role|my @role|management|anyone) ~1 (want|mean|expect|need|be asking), @unsure ~1 what ~4 (supposed|meant|expected|building|aiming)
      @nobody ~2 (know|tell me|say|agree|decide|explain) [on] (who|what|which|whose|whether|if), whose (job|responsibility|call), who [actually] (own|be in charge|be responsible|i report to)
      which (is it|one is it|one do i|do i follow), who do i (listen|report|believe|follow), depend [on] who you ask, (all|just|still|left) guessing, (fly|work) blind, straight answer, pulled in ~2 directions
      one ~2 (say|want|tell) ... (the other|another) ~1 (say|want|tell), (say|want|tell me|ask for) ~2 the ~1 opposite, contradict, another (pivot|u turn|change of direction|new priority), (pivot|change direction|plan changed) ~3 again`,
    strong: `(says|wants|said|told) ... (says|wants), (vague|unclear|ambiguous|tbd|tbc), whatever that mean, (what do that|which) [even] mean [what] $, just (figure|work) it out, use (your|my) (judgement|judgment|initiative), (new|different) (answer|story|version) (daily|every|each), none the wiser, flip flop`,
    medium: `@brief, @unsure, (confused|confusing|confusion|guessing|clarify|clarification|clarity|mind reader|psychic), (pick one|make up your mind|make up their mind|which one|by whom|meaning what|like what|of what $|what exactly|mine or|or mine)
      (now|then|today) ~2 (want|says|its), (change|switch|flip|reverse|rewritten) ~2 (again|twice|daily|every|back), @nth (one|version|time|change|plan|rewrite), (opposite|undo|cancel each other|neither|no details|no context|one line|two words|thats it $)`,
    weak: `(ask|told|says), (supposed|meant) to, (what|which|who|whether), (yesterday|last week|this morning|monday), @upset`,
    exceptions: `what ~5 (with my life|with my career), (career|life) (direction|goal|plan), (direction|clarity) (in|on|about) [my] (life|career)`,
  },

  blocked: {
    certain: `(=blocked|stalled) (on|by|until|all|for|since|waiting|because), (@im|still) =blocked, (blocker|roadblock|bottlenecked), twiddle ~1 thumbs, dead in the water, nothing (i|we) can do until
      (@task|=work|everything|job|order) ~3 (=blocked|stalled|on hold|held up|in limbo|at a standstill|stuck|frozen|to a halt), locked out of ~2 (@system|account|everything)
      (wait|chase) ~3 (on|for) ~3 (@goAhead|legal|finance|procurement|=it to|=hr|vendor|supplier|inspector|compliance|qa|review|maintenance|pharmacy|head office|another team)
      wait ~6 to (approve|sign|review|unlock|grant|authorise|authorize|release), (still no|still @not have|still @not got) ~2 @goAhead, @system [#] [be|go|have been] (down|offline) [for] (@ages|since)`,
    likely: `@cant ~6 (until|without|unless), (stuck|stumped) on, (still|@im) (stuck|stumped), (hit|hitting) a [brick] (wall|dead end), (no|zero) (progress|headway), (standstill|holding pattern|hands be tied|on ice), waiting on
      (sit|stuck|held) (in|with|at) [the] (review|legal|approval|procurement|customs|finance|compliance), (@goAhead|@task) ~3 (pending|unreviewed|unsigned|unapproved), (@not|@nobody) ~1 (approved|signed off|reviewed|authorised|authorized)
      @cant [even] (start|proceed|continue|move forward|go ahead|go any further|log in), no access, everything [else] (depend|hang|wait), hold (up everything|everything up|me up|us up), @goAhead ~2 @not ~1 (arrive|come|turn up|show up|delivered|here)`,
    strong: `still waiting, (backorder|back order|gathering dust|on hold|held up|in limbo|red tape|out of stock), (stand|sit) (around|idle|about), @cant (do anything|do a thing|work|do my job|do any), @system ~2 (down|crash|offline|dead|died|froze|broken|=broke|expired)`,
    medium: `(wait|chase|pending), @goAhead, no (reply|response|answer|eta|word|sign of|power|internet), (radio silence|ghosting|out of office|on leave|not picking up), (outage|power cut|idle|stuck|stalled|delayed|halted|paused|parked|grounded|rained off|winded off)
      @not ~1 (reply|respond|answer|send|sign|get back|arrive|show|turn up|release|deliver|come back|come through), so (no|nothing|i cant|we cant|cant|@nobody can|we couldnt|i couldnt), (it|job|car|order|@task) (sits|has sat|be sitting)`,
    weak: `(@ages|since|still), (@cant|nothing), (until|without), (sit|stand), (supplier|vendor|council|customs|insurer|legal|inspector|lab|contractor)`,
    exceptions: `(=blocked|stuck|held up|standstill) ~3 (traffic|train|bus|motorway|highway|lift|elevator|snow|airport|my head|@meeting|behind), (traffic|road|nose|drain|toilet|sink) ~4 (=blocked|standstill|stuck)
      =blocked (out|off|time|my calendar|the morning|the afternoon|@count hour|him|her|them), (beta|ad) blocker, (clear|remove|resolve|fix) ~2 (blocker|roadblock), wait on ~1 (table|customer|guest)
      @cant (wait|sleep|have|leave|live|go|get) ~5 (until|without|on|for), @cant wait`,
  },
};
