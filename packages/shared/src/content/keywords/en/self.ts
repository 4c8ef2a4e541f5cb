import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `my [own|stupid|silly|dumb|careless] (mistake|error|bad $|fault|blunder|screwup|screw up|cock up|fuck up|slip up|oversight|typo|mix up), (@i|keep) make ~3 (mistake|error|blunder|typo|mess of|hash of|wrong call|bad call)
      (rookie|stupid|silly|dumb|careless|costly|embarrassing) (mistake|error), (@i|keep) [really|royally|badly] (mess|screw|fuck|cock|slip|stuff|mix|muck|goof) [it|that|things|this] up
      @i (botched|bungled|fumbled|flubbed|goofed|miscounted|miscalculated|misread|mislabelled|mislabeled|misquoted|mistyped|misspelled|misspelt|misjudged|misfiled|mispriced|mismeasured|misheard|transposed|overwrote|overcharged|undercharged|overpaid|underquoted|shortchanged|double booked|double charged|fat fingered|blew it|dropped the ball)
      @i @handle ~6 wrong, (thats|that ones|that was|this ones|totally|entirely) on me $, mea culpa, @i (take|bring|knock) (down prod|down production|prod down|production down|the site down)
      @i =broke (prod|production|the build|main|staging|the site|checkout), (hit|clicked) reply all, =replied all, @i (blanked on|spaced on), slip my mind, (should have|shouldve) (checked|double checked|caught|noticed|tested)`,
    likely: `@i =forgot, @i accidentally, by (mistake|accident), (own|fess) up, kick myself, i be wrong, my bad, @i (missed|slept through) ~2 (@meeting|appointment|call|email), @i overslept
      @i (missed|overlooked|skipped|left out|left off) ~2 (step|typo|error|detail|dose|allergy|zero|decimal|line|check|signature|clause|bug|item|page|column|digit|fracture|stop), @i @not (save|check|double check|notice|attach|lock|back up|tighten|spot)
      realised ~1 (id|i had|i) ~6 (wrong|forgotten|missed|twice|left), (cut|measure) ~5 (too short|short $), wrong (file|version|address|@client|table|dose|date|number|price|order|account|size|part|attachment|branch|room|colour|color|name|house|day)`,
    strong: `@i (=broke|dropped|spilled|spilt|burnt|burned|scorched|scratched|dented|deleted|wiped|ruined|snapped|clipped|scraped|chipped|stripped|crashed|flooded|shrank|nicked|overcooked|knocked|reversed|backed|misplaced|drilled|sliced|locked|swapped|lost) (a|an|the|two|#|half|into|through|over|my|someones)
      @i =left ~5 (unlocked|open|running|overnight|out of the|in the van|at home|on all|off the|behind), (oops|whoops|facepalm|🤦|doh), the wrong`,
    medium: `(wrong|mistake|error|typo|accidentally|=forgot|forgotten), (mortified|embarrassing|embarrassed|want to die|ground to swallow|cringe|what an idiot|sick to my stomach|💀|😭)
      (have to|had to) (apologise|redo|reprint|recall|remake|resend|refund|roll back|revert|rip|pay for|ring|go back), (apologised|confessed|incident form|incident report|out of my wages|out of my pocket)
      (binned|in the bin|scrapped|ruined|wasted|write off|written off), (upside down|backwards|back to front|inside out|instead of|twice|extra zero|decimal|without checking|without saving|without the attachment|still in it|cc instead|placeholder), (till|drawer|register) ~2 (short|down|off)`,
    weak: `@i @handle, (realised|noticed|only saw|turns out), (everyone|whole|entire|all)`,
    exceptions: `(@role|@name|he|she|they|someone|somebody|supplier|vendor|warehouse|kitchen|system) ~1 (@handle|=forgot) ~5 [wrong|mistake|error], (say|apparently|somehow|like|decided|insist) ~3 my fault
      =forgot [to] ~1 (eat|lunch|umbrella|drink|how|what|headphones|charger|coffee|breakfast|buy|water|wallet|coat), (nothing|something|what|whats|anything|everything) ~2 wrong, go wrong, wrong (side|foot|career|job|field|profession|with me)
      (picked|hired|chose|promoted) the wrong person, dropped ~3 (off|round), get me wrong, locked (the|up), lost (a|an|the|#|half|my|two) ~1 (hour|day|morning|afternoon|sale|deal|job|place|thread|temper)`,
  },

  'self-doubt': {
    certain: `(imposter|impostor), self doubt, (doubt|second guess|question|@not trust) (myself|my own|my ability|my abilities|my competence|my skills|my judgement|my judgment|my worth|everything i)
      (feel|im|am) ~3 (a|an) [total|complete|absolute|massive] (fraud|failure|fake|phony|hack|amateur|burden|disappointment|liability|loser)
      (feel|im|i am) [like im] [@very|just] (stupid|dumb|useless|incompetent|inadequate|worthless|incapable|unqualified|underqualified|inferior|thick|clueless|mediocre)
      (im|i am|am i|i be|feel|ill|^|maybe|i might|i may) ~2 (not|never) [be] @able enough, (am i|if im|whether im|if i am|whether i am|@not think im|not sure im|@not feel) ~2 (@able enough|any good|capable|competent|qualified|up to|right person|ready for|bad at|too slow|too old|the problem|good at|stupid)
      [@not] [really|just] cut out (for|to be), out of my (depth|league), in over my head, (have what it takes|weak link|weakest link|dead weight), (lose|knock|shake|shook|shatter|destroy|dent|no|zero|low) ~2 confidence, confidence ~3 (gone|shot|low|floor|shattered|knock|hit|zero|tatters|rock bottom)
      (dumbest|slowest|weakest|worst|least qualified|stupidest) (one|person) (in|on|here), (@not|not sure) [really|think i|i] (deserve|belong) (here|this|the|it|to be|in|my), (be|get) found out
      (why|shouldnt have|should not have|regret|mistake) ~2 (hire|promote|pick|chose) me, (picked|hired|chose|promoted) the wrong person, (never|ever) ~1 any good, i suck, who am i to, lose my (touch|edge|nerve)
      (im|i am) [just|@very] (bad|terrible|rubbish|crap|awful|useless|no good|not good|shit|hopeless) at, (no idea|no clue|@not know) what (im|i am) doing, do i (even|actually|really) (know|belong|deserve|have)`,
    likely: `(smarter|better|faster|quicker|sharper|more capable|more competent|more talented) than (me|i), (everyone|everybody) else ~2 (get it|know what|seem to|have it together), (just|only|all|pure|down to) (luck|a fluke), (whats|what is) wrong with me
      (not sure|@not know if|@not think|wonder if|wonder whether|doubt) (i can|ill ever|i could|i have|im), (faking|fake) it, why cant i, maybe (its|im|i be) (me|the problem|just|not|never), (im|i am|feel like) ~1 a (bad|terrible|rubbish|crap|awful|lousy|shit), feel like an idiot`,
    strong: `(i must|im|am i|i might|i may) [just] [be] too (weak|slow|old|soft|stupid|dumb|quiet|shy|thick), (playing at|pretending to|cosplaying|dress up|winging it|bluffing), a (real|proper) ~1 (would|need|wouldnt), (maybe|think|what if) (theyre|hes|shes|they are|they were) right, (figure|work|find|realise|realize|notice|see) [out] (i have no|i dont know|im not|i cant|through me), no business, compare myself`,
    medium: `(i|keep|start to|^) ~1 (wonder|ask myself|doubt), (maybe i|what if i|am i|do i|can i|should i even|will i ever|part of me), feel like (a|an|the|im|i), (@able enough|talent|the brain|ability|competent|deserve|belong|qualified|fluke)
      (everyone else|the others|everyone here|the juniors|the grads|my peers|half my age), (stupid|dumb|useless|idiot|fraud|failure|insecure|inadequate|small $), (rehearse|triple check|too scared to|afraid to ask|didnt dare)`,
    weak: `@count years in, (for this|at this|this job|this role|the title|profession), (still|anymore|any more|honestly|really|even), (i cant|i dont|i couldnt)`,
    exceptions: `(he|she|they|@role) ~2 (question|doubt) my, confidence (in|interval) (the|management|him|her|them|this|our|leadership), @not deserve (this|that|to be) (treat|spoken|shouted|yelled), work cut out`,
  },

  'job-insecurity': {
    certain: `(layoff|redundancy|redundancies|downsizing|furlough|retrenchment|retrenched|rif|severance|lay offs|pink slip|hiring freeze|chopping block|days are numbered|last in first out), (laid|laying|lay) ~2 off, make ~2 redundant
      (job|staff|headcount|workforce|staffing) (cut|loss|reduction|insecurity), (no|zero|little|poor|lack of|worried about) job (security|stability), get the (sack|axe|boot|chop), (on|start) a pip, performance improvement plan
      (@i|im|might|could|ill|gonna|going to|about to|about|of) (get|be) [getting|being] (fired|sacked|canned|axed|let go), (fire|sack) me, (people|staff|others|more|team|half|#|@peer) ~3 (be|get) let go, let ~1 (people|staff|#|two|@many) ~1 go
      [might|could|will|going to|gonna|if i] (lose|fear for|worried about|scared for|worry about|cost me) @my (job|position|livelihood), (still have|even have|out of) a job, still work (there|here) $
      @my (job|role|position|post|department|team|contract) ~4 (at risk|on the line|eliminated|axed|outsourced|offshored|in danger|under review|going away|dissolved|disbanded|terminated|@not safe|not exist|be safe)
      (hours|shifts) ~2 (cut|slashed|reduced|dropped|halved), (cut|slash|reduce|halve) (@my|everyones) (hours|shifts), @not ~1 (renew|extend) ~1 contract, contract ~4 @not ~3 (renew|extend), probation ~3 (extend|fail), (extend|fail) ~1 probation
      (company|firm|business|startup|store|shop|plant|factory|branch|restaurant|depot|agency|cafe|clinic|mill) ~3 (go under|go bust|go bankrupt|closing down|shutting down|folding|out of money|out of cash|for good|in administration|might close|may close|be sold|for sale)`,
    likely: `(im|i be|ill be|i might be|am i|whos|i could be|=were) next, on thin ice, writing ~1 on the wall, final [written] warning, consultation (period|process|letter), at risk (letter|pool), (months|weeks) of (runway|cash), (miss|@cant make|@not make) payroll
      replace ~2 (by|with) (ai|a bot|robots|machines|contractors|software), (close|shut) [down] (our|the|two|#) (branch|plant|factory|location|department|division|stores), (rumour|talk|round|more|announce) [of|about] (cuts|restructure|closure), (might|could|may) be (out|gone) by`,
    strong: `(contract|funding|grant|visa|cover|lease) ~4 (end|run out|expire|be up|pulled), (restructure|reorg|headcount|outsource|offshoring|bankrupt|administrators), (keep|keeping|kept) (me|us) on, only keep, how long (have i|do i have|until they|before they|ive got), nothing lined up, dont come in, (update|polish|dust off) my (cv|resume|linkedin)`,
    medium: `(merger|merging|takeover|acquisition|bought out|new owners|efficiencies|closure|consultants|org chart|relocating|cuts|cost cutting), (probation|fixed term|temp|agency|zero hours|on the bench|newest|seniority|last in), (renewal|renewed|extension|permanent)
      (mortgage|rent|savings|bills), (ai|chatbot|robot|self checkout|kiosk|automation), lose ~1 (biggest|main|largest|only) (client|account|customer|contract), (pay|wages|salary|paycheck) ~2 (late|bounced|delayed)
      (orders|work|bookings|shifts|sales|enrolment|enrollment) ~2 (dry up|down|dropped|tanked), (off|not on) ~3 (schedule|rota|roster), (no|only #|only one|only two) shifts, (my job|my role|my post|my position|who stays|who goes|one of us)`,
    weak: `(scared|worried|nervous|anxious|terrified|sick|dread|uneasy), (rumour|announce|=hr|no word|no news), (@unsure|@nobody), (closing|moving|replace|gone)`,
    exceptions: `(data|server|network|power|add|build|built) ~1 redundancy, lay off the, probation officer`,
  },

  exhaustion: {
    certain: `(=exhausted|exhausting|exhaustion|knackered|burnout|fatigued|frazzled|zonked|pooped|weary|🪫), (burn|burnt) out, (worn|wiped|tapped|wrung|tired|hollowed) out, (wear|wore|wipe|grind) me (out|down), (drain|exhaust) me
      @im (tired|drained|shattered|wrecked|fried|depleted|wiped|cooked|sleep deprived|run down|worn down), @im (=spent|=beat|dead|done in|toast|destroyed|broken) $, (@very|dead|bone|dog|this|that|how) (tired|drained|draining|tiring)
      (tiring|draining|gruelling|grueling) (day|week|shift|month|job|work), run on (fumes|empty|no sleep|caffeine|# hour), nothing left (in the tank|to give|in me|for|$), (no|zero|out of) energy, dead on my feet, (a|total|^) zombie, end of my (rope|tether)
      (brain|head|mind) ~2 (fried|mush|soup|melted|dead|cooked|porridge|toast|scrambled|gave up|stopped working), @cant (keep my eyes open|stay awake|get out of bed|think straight|see straight|feel my feet|feel my legs|string a sentence|form a sentence|lift my arms)
      (everything|whole body|every muscle|every bone) (hurt|ache), could sleep for, barely (standing|awake|functioning|upright), take (it all|everything|it) out of me, (suck|drain) the life`,
    likely: `(tired|drained|draining|tiring|fatigue|shattered), (legs|feet|body|arms) ~2 (jelly|lead|dead|give out|give up|wrecked|destroyed|broken|done $), (break|wreck|destroy|flatten) (my body|me), hit by a (truck|bus|train), (tank|battery|energy) ~2 (empty|flat|zero|gone|at #), @cant (move $|function|stand up|get off the|get up)`,
    strong: `(fall asleep|nod off|pass out|doze off|conk out|collapse|asleep by), (too|no strength|@not have the energy) ~1 to (cook|eat|shower|speak|talk|move|undress), (sleep|weekend|days off|rest) ~3 @not (help|fix|refill|touch|enough), stare at (the|a) (wall|ceiling), (sit|lie) (in|on) the ~1 (car|floor|driveway)`,
    medium: `(feet|back|legs|eyes|knees|hands|arms|bones|shoulders) ~2 (killing|ache|hurt|burn|throb|sore|screaming|shaking), (no|barely|hardly|@not) sleep, (slept|sleep) (10|11|12|13|14|ten|eleven|twelve) hour, straight to bed, (drag myself|crawl)
      (hollow|numb|empty|husk|shell of|brain fog|foggy|yawn), @nth (coffee|night|double|shift|12|day straight), (in my|with my) [work] (uniform|clothes|scrubs|boots|shoes|coat|whites|hi vis), (driveway|red light|missed my stop|at my desk|on the bus|on the train|fully dressed), on my feet`,
    weak: `(in a row|straight|@ages), (sofa|couch|bed|floor), (@cant|nothing)`,
    exceptions: `(tired|weary) of, sick and tired, =exhausted (all|every|the|our|my|their), (drained|shattered|wiped|fried|cooked|wrecked) (the|a|an|my|all|down|some|#|rice|chicken|eggs|dinner|lunch), (phone|laptop|car|van|scanner|forklift) battery
      (@system|bulb|motor|fuse|tyre|tire|belt|brake|bearing|boots|shoes|glass|screen|budget|stock|pool|blade|window|pump|supply|phone) ~2 (burn out|burnt out|worn out|worn down|drained|shattered|=exhausted|wiped out|tired)
      (he|she|they|@client|kids|students) (be|look|seem) ~1 (tired|=exhausted|drained|burnt out), (tired|=exhausted|knackered|shattered|wiped out|worn out|drained) ~1 (from|after) ~3 @leisure`,
  },
};
