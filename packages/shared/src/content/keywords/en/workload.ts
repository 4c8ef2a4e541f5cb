import type { FamilyKeywords } from '../keywordMap';

export const WORKLOAD: FamilyKeywords<'workload'> = {
  'deadline-pressure': {
    says: `(tight|impossible|unrealistic|insane|crazy|brutal|hard|aggressive|ridiculous|looming|unreasonable|constant|short|strict|urgent|crushing|competing) (deadline|timeline|turnaround|timeframe|timescale)
      (miss|blow|chase|race|rush|scramble|stress|panic|worry|anxious|dread|behind|past|against|sweat|freak|pressure|drown|struggle) ~4 (deadline|due date|cutoff|cut off)
      deadline ~4 (loom|approach|pressure|stress|panic|crunch|hell|kill|close|closing|creep|breathe|slip|missed|tight|pile|land|collide|near|unrealistic|impossible|insane|@soon)
      (@many|two|2) deadlines, (on|under) [a] deadline, deadline (day|week), (@not|@cant|no way) ~4 (make|hit|meet) ~2 (deadline|date|cutoff|launch|friday)
      (deadline|due date|date|delivery|inspection|handover|timeline|@task) ~3 (move|bring|pull|push|bump) (up|forward|earlier|in by), (move|bring|pull|bump) ~2 (deadline|date|delivery|inspection|launch|release|demo|go live|handover) (up|forward|earlier|in)
      (move|bring|pull) (up|forward) ~1 (deadline|date|launch|release|delivery), (race|racing|against|beat) the clock, race against time, down to the wire, under the gun, crunch (time|mode|week), time (pressure|crunch)
      clock [be] ticking, time be running out, cut it (close|fine), (rush|scramble|race|sprint|hurry) to (finish|get|submit|hit|meet|make|deliver|ship|file|complete|close|wrap)
      (due|deadline|closes|ships|launches) ... (panic|nowhere near|not even|barely started|havent started|havent even|not started|not ready|not done|not finished|only half|still empty|still blank|still have|behind|stress|freaking|rush|scramble|sweating|no way|ive done|only done|only on|halfway|half done|to go)
      (@task|inspection|opening|hearing|trial|print|delivery) ~3 @soon ... (nowhere near|not ready|barely started|havent started|panic|not even half|only half|half done|isnt ready|nothing be ready|still not done)
      (want|need) ~4 (by|for|before) @soon ... (panic|no way|impossible|nowhere near|havent|rush|scramble|only|instead), (want|need) it [done] yesterday
      @count (hour|day|week) (left|to go) (to|until|before|and), (submit|file|send|deliver) ~4 (minute|second) (to spare|before the), behind schedule`,
    atWork: `run out of time, due [on|by|at] @soon, (way|so|weeks|days|badly|massively|already) (behind|overdue), @task ~2 (overdue|past due), last minute (rush|scramble|panic)
      (mad|big|huge|frantic) (rush|scramble|dash), rush (job|order), only [have|got] @count (hour|day) (to|left|until|for), (@not|never|no way) ~4 (finish|done|ready|make it) (in time|on time|by)`,
    hints: `(deadline|due|cutoff|overdue), (by|before) @soon, (panic|rush|scramble|frantic|racing|frantically), nowhere near, not ready, last minute, @count (hour|day) (left|away|late|behind|out), (month|quarter|year) end, the clock, (behind|pressure)`,
    except: `(deadline|due date) ~3 (extend|relax|pushed back|moved back|pushed out|postponed|lifted|dropped), due to, (deadline|due) ... (plenty of time|loads of time|lots of time|no rush|no stress|on track|breathing room|already done|relaxed|no panic|no pressure|comfortable)
      (rent|baby|bill|library book) ~2 due`,
  },

  overload: {
    says: `(swamped|overworked|overstretched|understaffed|shorthanded|undermanned|inundated|overwork|understaffing), @im (overloaded|slammed|snowed|drowning), snowed under, (short|under) (staffed|handed), over worked, work overload
      (too|so) much (=work|to do|on my plate|on at|paperwork|admin|marking|grading), too much on $, too much for one, (a lot|more|enough) on my plate, plate be ~1 (full|overflowing)
      (too|so) many (@task|patient|order|class|case|table|account|request|job|client|delivery|stop|parcel|hat|priority|responsibility|things to do|things at once|balls|plates)
      (drown|bury|swim|sink) (in|under) ~2 (@task|=work|order|request|admin|patient|case|paper|essay), up to my (eyes|ears|neck|eyeballs), (spread|stretch) ~2 thin, (rushed|run) off my feet
      (heavy|huge|insane|crazy|impossible|unmanageable|massive|ridiculous|unrealistic|excessive|high|double|brutal|overwhelming|unsustainable) (workload|caseload|work load|patient load)
      (workload|caseload|work load) ~3 (heavy|huge|insane|crazy|impossible|unmanageable|ridiculous|double|triple|too|kill|brutal|overwhelming|unsustainable|out of control|high|grow)
      (do|cover|work|carry|juggle) ~1 (two|2|@many) [peoples|persons|different] (jobs|roles|=work|workloads|desks|sections|wards|routes|stations|classes|projects), (=work|job|workload) of (two|2|@many)
      on top of (mine|my own|my usual|my normal|my regular|my actual|everything else i), (as well as|plus|and) (mine|my own) $, not enough (hours|hands|staff|people|of me|of us), only one of me, only have two hands
      (list|inbox|queue|backlog|pile|=work|tickets|orders|tasks|emails|requests|paperwork) ~3 (pile up|piling|stack up|keep growing|keep coming|never ends|never ending|endless|overflowing|out of control|get longer|longer than|only grow|exploded|doubled)
      (mountain|avalanche|flood|tsunami|endless pile) of ~1 (@task|=work|order|request|admin), skeleton (crew|staff), staff shortage, head above water, (at|over|beyond) capacity
      @count [nurse|people|staff|cook|server|driver|man|men|guy|teacher|body|carer|aide] (down|short) (again|today|tonight|on the|and|so), (down|short) @count (nurse|people|staff|cook|server|driver|men|teacher|person|tech|aide)`,
    atWork: `(overwhelmed|overloaded|slammed), @cant (keep up|catch up|keep on top|get through it all|fit it all|do it all), no time (to|for) [even] (eat|pee|breathe|lunch|sit|a break|drink|think)
      (@not|no) ~3 (time|chance) to (eat|pee|breathe|sit), (only|just) (me|one) (on|in|covering|for|running), (alone|solo|by myself|on my own) (on|with|for) ~1 (floor|ward|desk|till|line|bar|rush|#|whole)
      (run|cover|work|handle|do) the (whole|entire) ~2 (alone|solo|myself|by myself|on my own), # (patients|tables|kids|beds|residents|accounts|cases) (to myself|on my own|by myself|alone|each)
      (dump|pile|load) ~4 on (me|my desk|my plate|top), no backfill, (inherit|absorb) ~3 (workload|caseload|accounts|duties), more ~2 than (i|we|one person|anyone) (can|could), spin ~2 plates, @many ~2 at (once|the same time), wear ~2 hats`,
    hints: `(call|called) (out|in sick|off), (off|out) sick, no show, cover (for|her|his|their|two|both), (nonstop|relentless|juggle|backlog|unread), non stop, flat out, (no|skip|miss) (lunch|break), by myself, on my own, just me, keep (coming|adding|growing)
      (another|extra|more) (@task|class|patient|order|route|account|=work), # (patients|tickets|orders|emails|cases|stops|parcels|tables|covers|essays|projects|rooms|drops), to do list, on top of, (not|never) replaced, at once, too much`,
    except: `(overwhelmed|overloaded) (by|with) ~2 (kindness|gratitude|joy|love|support|thanks), (@system|circuit|socket|lift|elevator|pallet|trailer|motor) ~2 overloaded, overloaded (@system|circuit|socket|pallet|trailer), slammed (the|my|his|her|a|into|on|it|shut|by|for)`,
  },

  'after-hours': {
    says: `(overtime|ot), (after|out of|outside|outside of) [work|working|office|business] =hours, off the clock, (stay|work|kept me|kept us) [really|so|very|super] (late|behind|back late), (stay|work) ~1 @count (hour|h|minute) (late|past|after|over|extra)
      (work|stay at work|at work|at the office|in the office|at my desk|on site|online|mark|grade|chart|code|debug|edit|in the lab|at school|at the shop) ~4 (until|past|to) [almost|nearly|gone|about|after] @late
      (=stayed|=worked|=working|at the office|in the office|at my desk) [on] (until|past) [almost|nearly|gone|about|after|half] @lateHour, still (at work|at the office|in the office|at my desk|working|online|here|on site|marking|grading) ~1 at @lateHour
      @late ~2 still (at work|at the office|in the office|at my desk|working|marking|grading|here), (leave|get out of) (work|the office|office|site|the ward|the shop|school|the lab) (at|after|around|past) @lateHour, (log|clock|sign) (off|out) (at|after|around) @late
      @not (leave|get out|get home|finish|log off|clock out|get away) ~3 until [almost|nearly|gone|after] @lateHour, work [on|through|over|all|most of|into|during] [the|my|a|this|every|another|both] [whole|entire] @timeOff
      (work|worked) (all|through the|into the|half the) night, work through (lunch|dinner|my break|my lunch), (weekend|evening) =work, (long|extra|unpaid|crazy|insane|excessive) [work|working] =hours, midnight oil
      (call|drag|ring|rang|text|message|email|ping|page|slack|phone) [me|us] [in] ~3 (on|during) [my|a] (day off|night off|holiday|vacation|leave|pto|annual leave|rest day), (come|go|called|dragged) in (on|over) [my|a|the] @timeOff
      (50|55|60|65|70|75|80|90|100|sixty|seventy|eighty) [plus] (hour|h) [a|per|this|work] week, (13|14|15|16|17|18|fourteen|fifteen|sixteen) (hour|h) (day|shift|workday), (11|12|eleven|twelve) (hour|h) day
      (take|bring) ~1 (=work|marking|grading|paperwork) home, (log|logged) (back on|back in|on again|in again), (past|after) ~2 (end of my shift|shift ended|shift end|my finish time|clocking out|clock out|home time|contracted hours), (paged|pager) ~3 at #
      (no|zero|poor|bad|terrible|horrible|awful) work life balance, (pull|stay for|stuck with|turn into) a double`,
    atWork: `(@task|message|slack|teams|call|text|laptop|=work|notes|essays|@boss|@client|@meeting) ~6 (at|until|past|after) [almost|nearly|gone] @late, @late ~3 (@task|message|slack|call|text|@boss|@client), all nighter, another late (night|one|finish)
      (answer|reply|check|do|finish|write|mark|grade|fix|prep|plan|catch up) ~5 (in bed|after dinner|during dinner|at dinner|at the dinner table|at the kitchen table|from the beach|all weekend|all evening|over the weekend|sunday night|on sunday|on my day off|on holiday|on vacation|on leave)
      spend [my|the|all|most of|half of|half] [whole|entire] @timeOff ~3 (@task|working|on work|mark|grade|catching up|prepping|at the office), (day off|on leave|on holiday|on vacation|pto|annual leave) ... (laptop|@task|called in|slack|work phone|dial|log in|log on|@boss)
      (after|once) the kids ~3 (bed|asleep|down), (shift|day) (end|finish) at # ... (until|left at|got out), (supposed|meant|due) to (finish|leave|be off|end|clock out) at, there go my @timeOff, stay (after|past) (close|closing|my shift|shift|work|school), last (one|person) (in|out of|to leave)`,
    hints: `@late, @timeOff (again|gone|night), laptop, unpaid, miss (dinner|bedtime|bath time|the last), still (working|here|at), =stayed, get home at`,
    except: `(game|match|win|won|score|goal) ~3 (overtime|ot), (the|an|our|with|and|from) =ot (said|came|and|team|assessment|referral|student), (party|drinks|karaoke|pub|dinner|bar) ~5 (until|at|past) @late, (night shift|nights|rostered|late shift) ... @late`,
  },

  'meeting-overload': {
    says: `(@many|endless|constant|nonstop|non stop|pointless|useless|unnecessary|excessive|marathon|interminable|unproductive|wall to wall|nothing but|never ending|yet another|meaningless|tedious|@nth) [more|straight|separate|different|status|team|staff|long] @meeting
      back to back ~2 (@meeting|calls), (@meeting|calls) ~2 back to back, (b2b|back to backs), (pointless|useless|unnecessary|marathon) ~1 call, (@meeting|zoom) (fatigue|hell|marathon|overload), death by (@meeting|powerpoint), zoomed out
      (meetings|mtgs|zooms|syncs|in calls|on zoom|on teams|on video calls) ~2 (@ages|from # to|from # until|nonstop|non stop|solid), @ages [straight|solid|today|spent|lost|gone|stuck|sat|wasted] (of|in|on|to) (meetings|mtgs|zoom|calls|video calls|teams calls)
      (2|3|4|5|6|two|three|four|five|six) [and a half] (hour|h) [long] ~2 (@meeting|call), (90|ninety|75|80|120) minute ~1 (@meeting|call), all day ~1 @meeting
      (@meeting|call) ~3 (run over|run long|overran|overrun|drag|go on and on|go on for|go nowhere|go in circles|go round in circles|take forever|would not end|wouldnt end|never ended), (@meeting|call) ~2 run ~3 over, @meeting ~2 (take|last|run|go) ~2 (@ages|# minute)
      (couldve|could have|shouldve|should have|could of|coulda) [just] been ~2 (email|message|slack|text|memo), @meeting (about|to plan|to prepare for|to discuss|to prep for|to schedule|after|before the|for the) ~3 @meeting, call after call, pre meeting
      (@meeting|calls) ~4 (eat|swallow|kill|waste|take up|consume|fill|steal) ~3 (day|morning|afternoon|time|prep|lunch|week|hour), (day|morning|afternoon|week|calendar|diary) ~3 (full of|packed with|eaten by|lost to|swallowed by|filled with|all|solid|of) (meetings|calls|zooms|mtgs)
      (calendar|diary) ~3 (solid|wall|tetris|packed|rammed|jammed|no gaps|double booked|triple booked|brick), @meeting ... then ~3 @meeting ... then
      @meeting ... (no decision|nothing decided|decided nothing|nothing be decided|nothing get decided|zero decisions|no agenda|no outcome|waste of|achieved nothing|never get back|no actual work|no real work|no time to do|no time for actual|no time to work)`,
    hints: `(meetings|mtgs|zooms|syncs), (long|another|more) @meeting, (actual|real) =work, sit through, (in|round in) circles, back to back, on mute`,
    except: `(useful|productive|great|good|helpful) ~4 (@meeting|call), (book|land|set up|secure) @many ~1 @meeting, (at|room|floor|year|grade) # @meeting`,
  },

  interruptions: {
    says: `(interruption|interrupt), @cant ~2 (concentrate|focus|hear myself think) ... (noise|noisy|loud|talking|phone|ping|people|music|drilling|chat|office|radio), (noise|noisy|loud|talking|phone|ping|music|drilling|speakerphone|open plan|chatter|notifications) ... @cant ~1 (concentrate|focus|think)
      @cant hear myself think, (break|lose|kill|wreck|ruin|shatter|derail|destroy|there go) ~1 (concentration|focus|flow|train of thought), lose my (place|count), context (switch|switching), (constant|endless|too many|so many|nonstop|non stop) (distraction|ping|notification|questions|noise|chatter|walk ins|pop ins|phone calls|messages)
      (pull|drag|call) [me] (away|off) ~4 (times|again|twice|to|for|every|mid|during), keep (getting|being) (pulled|dragged|called|pinged|asked|distracted|disturbed|sidetracked|stopped|paged|bothered)
      (phone|slack|teams|bell|buzzer|radio|pager|door|doorbell|notifications|chat|whatsapp|call light|alarm) ~2 (@not stop|keep ringing|keep going|keep pinging|keep buzzing|ring off the hook|blow up|go off every|going off all|ring every|rang every|rang all|ringing all|pinging|buzzing all|nonstop|non stop|constantly)
      (phone|bell|buzzer|door) (rang|went|go off) ~1 @count times, keep (dropping|popping|stopping|coming|walking|barging|wandering|swinging) (by|in|over|into|up to|to my), keep (pinging|messaging|bugging|pestering|bothering|disturbing|distracting|knocking|tapping)
      (quick question|got a sec|got a minute|got a second) ... (times|x|every|again|all day|turn into|hour), quick questions, (tap|tapping) [me] on (the|my) shoulder, shoulder taps, (@not|@cant|no) ~3 (minute|hour|moment) (of peace|of quiet|to myself|without someone|without a|without being|straight|uninterrupted|in a row)
      (@not|@cant|no) ~3 (clear|quiet|uninterrupted|straight|solid) (minute|hour|stretch|time), (no|zero) (focus time|deep work)`,
    atWork: `(someone|somebody|people|question|ping|call|message|phone|ask|knock|come|pop) ~5 every (#|two|five|ten|few|couple of|other) (minute|second), every (#|two|five|ten|few) (minute|second) ~2 (someone|somebody|another|a), (distracted|sidetracked|derailed|disturbed) by
      every time i (start|sit|get|try|open|begin|pick) ... (someone|somebody|phone|another|ping|knock|call|@role), (drop|stop|come|swing|hover|turn up|show up) (by|to|at|over to) my (desk|office|door|bench|station), drop everything, (noisy|loud) (office|open plan|coworker|colleague)
      (restart|start over|start again|recount|reread|re read|start the same|read the same) ~4 (times|twice), (halfway through|in the middle of|mid) ~6 when ~3 (phone|someone|@role|call|alarm)`,
    hints: `@cant ~1 (concentrate|focus|think), (ping|notification|knock|drilling|speakerphone|noisy|noise|loud|loudly|chatter|distract|distraction|errand), open (plan|office), walk ins, quick (question|favour|favor|thing), phone (rang|ringing|went), (start|started) (over|again), (pop|barge) in, lose (track|count|the thread), in the zone, focus (time|block)`,
    except: `(service|power|supply|network|signal|broadcast|internet|connection) ~2 (interruption|interrupt), i interrupted, interrupt (handler|routine|controller), interrupted sleep, business interruption`,
  },

  'unclear-direction': {
    says: `(unclear|vague|conflicting|contradictory|confusing|ambiguous|mixed|shifting|changing|fuzzy|woolly|muddled|competing|opposite|inconsistent|cryptic|half baked) ~1 (instruction|direction|requirement|brief|spec|priority|goal|expectation|scope|guidance|signals|messages|objective|ask|ticket|feedback|strategy|orders|ownership|role|target|answers)
      (instruction|direction|requirement|brief|spec|priority|goal|expectation|scope|guidance|objective|strategy|roadmap|ownership|role|rules|target|criteria) ~4 (unclear|vague|conflict|contradict|confusing|ambiguous|fuzzy|keep changing|keep shifting|changed again|shifted again|all over the place|a mystery|undefined|up in the air|clear as mud|not clear|isnt clear|arent clear|tbd|flip|change every|change daily|change constantly|constantly changing|always changing)
      (priority|requirement|scope|brief|spec|direction|roadmap|strategy) [have|get|just] (changed|shifted|flipped), change (@their|the|our) (mind|brief|spec|scope|priority|direction|requirements) ~4 (again|times|time|twice|every|daily), keep (changing|moving|shifting|switching) (@their|the|what|direction|priority)
      (no|zero|without|lack of|little|without any|not much) [clear|real|proper|actual|written] (direction|guidance|brief|spec|clarity|instructions|requirements|priorities|acceptance criteria|roadmap|ownership), no clear (goal|plan|owner|answer|expectation|vision|strategy|idea)
      (goalposts|goal posts|moving target|scope creep|flip flop|left hand doesnt), (no idea|no clue|@not know|not sure|unsure|unclear|@cant tell|guess|@not understand|@cant work out|@cant figure out) ~1 what (he|she|they|@boss|@client|the @client|my @boss|management|anyone) [actually|really|even] (want|mean|expect|need|be asking)
      (no idea|no clue|@not know|not sure|unsure|unclear|@nobody ~3) what (im|i am|=were|we are|i was) [actually|even] (supposed|meant|expected|building|aiming), what (done|good|success) (look|mean|would look)
      @nobody [really|actually|seems to|can|could|will|would] (know|tell me|say|agree|decide|explain) [on] (who|what|which|whose), (whose|who) (job|responsibility|call) (it is|is it|this is), who [actually] (own|be in charge|be responsible|i report to)
      everything be ~1 (priority|urgent|p0|p1|top priority|number one), (two|2|@many) (different|conflicting|opposite) (answers|instructions|things|directions|priorities|versions|briefs|stories), (two|2|@many) (bosses|managers|top priorities|number one)
      (say|tell me|want|told) one thing ... (another|other|opposite|something else|different), one ~2 (say|want|tell) ... (the other|another) ~1 (say|want|tell), (say|want|tell me|ask for|told) ~2 the [exact|complete] opposite, contradict (each other|himself|herself|themselves|the|what), know it when ~1 see it, make it pop, straight answer`,
    atWork: `which (is it|one is it|one do i|do i follow), who do i (listen|report|believe|follow), (all|just|still|left|im) guessing, (fly|flying|work|working) blind, (kept|left) in the dark, (pivot|change of plan|change direction|new direction|u turn|plan changed) ~3 again, another (pivot|u turn|change of direction|new priority)
      just (figure|work) it out, (no idea|no clue|not sure|@not know) (which|who|whose|where to start), (told|said|say) ~6 $ [and|but] (then|now) ~2 (told|say|want), pulled in ~2 directions, none the wiser, @nobody (told|explained|tell) ~1 (what|how|which|where)`,
    hints: `(vague|unclear|confused|confusing|confusion|contradict|ambiguous|tbd|guessing|clarify|clarification|clarity), (priority|brief|requirements|instructions|scope|spec|direction), no (idea|clue|details|context), change again, whatever that means, what do that [even] mean, (now|then) ~1 want`,
    except: `what (im|i am) ~3 (with my life|with my career), (career|life) direction, (direction|clarity) (in|on|about) [my] (life|career)`,
  },

  blocked: {
    says: `(=blocked|stalled|gated) (on|by|until|again|all|for|since|waiting|because), (@im|still) =blocked, (blocker|roadblock|bottlenecked), (@task|=work|everything|job|order) ~3 (=blocked|stalled|on hold|held up|in limbo|at a standstill|stuck|frozen|parked|grind to a halt|ground to a halt)
      @cant [even|really] (start|proceed|continue|move|progress|finish|close|ship|deploy|merge|test|submit|begin|go ahead|do anything|do a thing|do my job|do any|work|run|pour|invoice|release|process|order|discharge|get on|send|publish|load|install|book|file|sign off) ~5 (until|without|unless)
      (wait|chase) ~3 (on|for) ~3 (@goAhead|legal|finance|procurement|=it to|=hr|vendor|supplier|inspector|compliance|qa|review|reviewer|maintenance|pharmacy|electrician|engineer|council|head office|another team|other team|concrete)
      (still|@ages) waiting ~3 (@role|@task|reply|response|answer|feedback|to hear), wait ~6 to (approve|sign|review|unlock|grant|authorise|authorize|release|confirm), (still no|still @not have|still @not got|still without) ~2 @goAhead
      (@goAhead|concrete|steel|timber) ~2 @not [been] (arrive|come|turn up|show up|delivered|approved|granted|here|through), (@goAhead|@task) ~3 (pending|backordered|on backorder|on back order|unreviewed|unsigned|unapproved), (@not|@nobody) [has|have|been|yet] (approved|signed off|reviewed)
      (sit|stuck) (in|with|on) ~2 (review|legal|approval|procurement|customs|inbox|finance|compliance), twiddle ~1 thumbs, dead in the water, hands be tied, locked out of ~2 (@system|account|everything), nothing (i|we) can do until
      @system ~3 (down|crash|offline|dead|=broke|broken|out|died|froze|outage) ... (@cant|nothing|stand around|sit around|idle|no work|waiting|@nobody could|stuck|lost), @system [#] [be|go|have been] (down|offline|out) [for] (@ages|since)`,
    atWork: `(stuck|stumped) on, (still|@im|completely|totally) (stuck|stumped), held up (by|for|because|#|again|at|in), (hit|hitting) a [brick] (wall|dead end), (bang|banging) my head, (stand|sit) (around|idle) ~3 (waiting|@ages|because), (standstill|holding pattern|red tape), on hold until, (no|zero) (progress|headway), get nowhere
      (wait|waiting) on, @cant [even] (start|proceed|continue|move forward|move on|go ahead|go any further|log in|get in), no access, (everything|nothing) ~2 (depend|move|happen) (on|until), hold (up everything|everything up|me up|us up)`,
    hints: `(wait|chase|pending), (approval|signoff|permit|access|signature|parts|sign off), no (reply|response|answer|eta|word), (radio silence|outage|idle|stuck|delayed), @not (reply|respond|answer|sent|signed|get back|arrived), @cant (start|finish|do|run|close|test), on hold`,
    except: `(=blocked|stuck|held up|standstill) ~3 (traffic|train|bus|motorway|highway|lift|elevator|snow|airport|my head|@meeting), (traffic|road|nose|drain|toilet|sink|motorway) ~3 (=blocked|standstill|stuck), =blocked (out|off|time|my calendar|the morning|the afternoon|@count hour|him|her|them), (beta|ad|channel) blocker
      (clear|remove|resolve|fix) ~2 (blocker|roadblock), wait on ~1 (table|customer|guest), @cant wait ~3 (on|for)`,
  },
};
