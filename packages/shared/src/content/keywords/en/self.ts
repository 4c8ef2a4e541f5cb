import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `
      my [own|stupid|silly|dumb|careless] (mistake|error|bad $|fault|blunder|screwup|screw up|cock up|fuck up|
        slip up|oversight|typo|mix up|miscount|miscalculation|slip|goof|balls up|carelessness)
      (@i|keep) make ~3 (mistake|error|blunder|typo|mess of|hash of|wrong call|bad call)
      (rookie|stupid|silly|dumb|careless|costly|embarrassing) (mistake|error)
      (@i|keep) [really|royally|badly] (mess|screw|fuck|cock|slip|stuff|mix|muck|goof) [it|that|things|
        this] up
      @i (botched|bungled|fumbled|flubbed|goofed|miscounted|miscalculated|misread|mislabelled|mislabeled|
        misquoted|mistyped|misspelled|misspelt|misjudged|misfiled|mispriced|mismeasured|misheard|transposed|
        overwrote|overcharged|undercharged|overpaid|underquoted|shortchanged|double charged|fat fingered|
        blew it|dropped the ball)
      @i @action ~6 wrong
      (thats|that ones|that was|this ones|totally|entirely) on me $
      mea culpa
      @i (take|bring|knock) (down prod|down production|prod down|production down|the site down)
      @i =broke (prod|production|the build|main|staging|the site|checkout)
      (hit|clicked) reply all, =replied all, @i (blanked on|spaced on), slip my mind
      (should have|shouldve) (checked|double checked|caught|noticed|tested)
      (entirely|all|completely|totally) (down to me|my doing|my own doing)
      (i|id|ive) double booked, ^ double booked (myself|a|two|the|my)`,
    likely: `
      @i =forgot, @i accidentally, by (mistake|accident), (own|fess) up, kick myself, i be wrong, my bad
      @i (missed|slept through) ~2 (@meeting|appointment|call|email)
      @i overslept
      @i (missed|overlooked|skipped|left out|left off) ~2 (step|typo|error|detail|dose|allergy|zero|decimal|
        line|check|signature|clause|bug|item|page|column|digit|fracture|stop)
      @i @not (save|check|double check|notice|attach|lock|back up|tighten|spot)
      realised ~1 (id|i had|i) ~6 (wrong|forgotten|missed|twice|left)
      (cut|measure) ~5 (too short|short $)
      wrong (file|version|address|@client|table|dose|date|number|price|order|account|size|part|attachment|
        branch|room|colour|color|name|house|day)
      (oops|whoops|facepalm|🤦|doh)
      (^|i) (never|didnt) (sent|send|submitted|submit|booked|book|ordered|order|posted|saved|locked|filed|
        signed|pressed|press|attached|set|logged|log|switched|switch|turned|passed on|pass on) (the|it|a|my|
        them)
      @i =left ~5 (unlocked|open|running|overnight|out of the|in the van|on all|off the|behind|on the roof|
        on the train|on the bus|unplugged|unsigned|out all|inside)
      (it|that|which|culprit) (be|turned out to be) (me|mine) $
      (all|only|nobody but|no one but) myself to blame
      (error|mistake|typo|bug) ~2 (be mine|i made|i introduced|i caused|of mine)
      my (change|commit|code|script|query|migration|formula|typo) ~1 (broke|took down|wiped|deleted|caused|
        crashed)
      (completely|totally|clean|plain) =forgot
      (id|i had) (forgotten|missed|misread|mixed|swapped|put the wrong)
      (i|and i) (typed|wrote|proofed|proofread|signed off|approved|checked|measured|set|did) (that|
        it myself) $
      ^ my doing $
      (ordered|typed|entered|quoted|sent|paid|put|charged|booked|cut|gave|printed) # ~2 [$] not #
      (quoted|sent|submitted|ran|shipped|published|posted|invoiced|deployed|poured|printed) (it|
        the ~2) without (the|vat|tax|a|checking|testing)
      @i left (the|out the) ~2 (out|off) (of|$)
      @i (booked|sent|shipped|delivered|routed|posted|addressed|drove) ... (was|were) (supposed|meant) to (go|
        be) (to|in|at|for)
      @i (misheard|misunderstood|misdialled|misdiagnosed|mispicked|misloaded|misrouted|miskeyed|miscut|
        misordered|mislaid|misplaced|overproofed|overbaked|underbaked|undercooked|overtightened|overdosed|
        double dosed|double paid|double entered|double counted)
      @i (saved|recorded|wrote|copied|pasted) over (the|my|a)
      @i locked ~3 (inside|in the)
      (^|i) (drilled|cut|sawed|screwed|nailed|dug|went) [straight|right|clean] (through|into) (a|
        the) ~1 (pipe|cable|main|wire|joist|line)
      (^|i) (didnt|forgot to|never) (latch|shut|close|secure|strap|chock|isolate|label|tie|clamp|plug|unplug|
        charge|cap|seal|zero|calibrate) (the|a|it|my)
      (^|i) (paid|charged|billed|booked|posted|ordered|entered|dosed|refunded) (the same|a|the) ~1 twice`,
    concepts: {
      ownAction: '(^|i|id|ive|i had) [just|only|somehow|then|also|stupidly] @pastVerb, my (own|fault|error)',
      error: `
        (wrong|wrongly|mistake|mistakenly|error|typo|accidentally|=forgot|forgotten|incorrect|incorrectly|
          mixed up|mix up|muddled|swapped round|misread|blunder|slip)
        (upside down|backwards|back to front|inside out|wrong way|other way round|mirror image|instead of|
          extra zero|decimal|still in it|placeholder|lorem ipsum|unmuted|not on mute|reply all|off by #|
          out by #|off by one|out by a|too short|too small|too deep|a day early|a week early|
          last years prices|last months figures|old version|old price|draft version)
        without (checking|saving|reading|looking|testing|the attachment|a signature|the lid|gloves|signing|
          the keys)
        (paid|charged|sent|ran|booked|posted|ordered|billed|entered|counted|dosed|salted|submitted) ~5 twice
        (a|completely|totally) different (flat|house|patient|client|customer|address|car|room|person|order|
          file|site|day)
        (meant|intended) for, (looked|look) (the same|identical|alike)
        (thought|assumed) (it|they|id|i had) ~1 (be|said)
        (till|drawer|register|count|float) ~2 (short|down|off|out)
        (should have|shouldve|was meant to|was supposed to) (been|be|gone|said|read)
        (to|in|on|against) (prod|production|the whole company|all staff|the entire list) (instead|by|$)
        (for too long|too long $|with no card|no where clause)`,
      damage: `
        @i (=broke|dropped|spilled|spilt|burnt|burned|scorched|scratched|dented|deleted|wiped|ruined|clipped|
          scraped|chipped|stripped|crashed|flooded|shrank|nicked|overcooked|knocked|reversed|backed|misplaced|
          smashed|cracked|toppled|pranged|bent|sheared|shorted|fried|blew|melted|bleached|tore|ripped|
          contaminated|corrupted|bricked|curdled|oversalted|overfilled|cross threaded|killed) (a|an|the|two|#|
          half|into|through|over|someones)
        @i (drilled|cut|sliced|went|put ~2) (through|into) (a|the)
        @i (lost|locked) (the|a|my) ~1 (key|file|sample|cheque|parcel|form|receipt|badge|data)`,
      remorse: `
        (mortified|mortifying|embarrassing|embarrassed|ashamed|cringe|cringing|idiot|muppet|numpty|stupid|
          careless|sheepish|guilty|💀|🙈|😳)
        (want to die|wanted to die|ground to swallow|sick to my stomach|stomach dropped|blood ran cold|
          went cold|heart sank|feel awful|feel terrible|feel sick|feel so bad|how did i|why did i|
          what was i thinking|cant believe i|never live|well done me|nice one me|go me|only noticed|
          only realised|only saw|too late|lesson learned|never again|i know better)`,
      repair: `
        (have to|had to) (apologise|redo|reprint|recall|remake|resend|refund|reissue|reorder|repaint|recut|
          rerun|roll back|revert|rip|pay for|ring|go back|drive back|bin|throw|scrap|start again|comp|tell|
          explain|confess)
        (apologise|apology|confessed|owned up|came clean|incident form|incident report|datix|near miss|
          out of my wages|out of my pocket|correction|retraction|rollback|rolled back|reissued|reprint|rework)
        (binned|in the bin|scrapped|ruined|write off|written off|down the drain)`,
    },
    exceptions: `
      (@role|@name|he|she|they|someone|somebody|supplier|vendor|warehouse|kitchen|system) ~1 (@action|
        =forgot) ~5 [wrong|mistake|error]
      (say|apparently|somehow|like|decided|insist) ~3 my fault
      =forgot [to] ~1 (eat|lunch|umbrella|drink|how|what|headphones|charger|coffee|breakfast|buy|water|wallet|
        coat)
      (nothing|something|what|whats|anything|everything) ~2 wrong
      go wrong
      wrong (side|foot|career|job|field|profession|with me)
      (picked|hired|chose|promoted) the wrong person, dropped ~3 (off|round), get me wrong
      locked (the door|the shop|the gate|up)
      lost (a|an|the|#|half|my|two) ~1 (hour|day|morning|afternoon|sale|deal|job|place|thread|temper)
      (@role|@name|@occupation|he|she|they|someone|supplier|vendor|theyd|hed|shed) ~2 (@pastVerb|
        have) ~6 (wrong|instead of|mistake|error|typo|upside down|backwards)
      (found|spotted|caught|fixed|corrected|traced|noticed|flagged|solved) ~3 (error|mistake|typo|wrong)
      (@their|someone elses|suppliers|system|certificate|server) ~1 (error|mistake|typo)
      instead of *ing, (walked|cycled|had|ate|took the) ~4 instead of
      (cracked|smashed|killed|knocked) (the|a) ~1 (bug|problem|case|target|presentation|demo|pitch|record|
        issue)
      (forgotten|=forgot) (what|where|my place|my last), same error, (smashed|broke|tore|ripped) through
      error (message|log|rate|handling|code), wrong (train|bus|platform|exit|shoes|socks)
      (colour|color|course) correction, =forgot it be, wrong (kind|sort|type) of
      (said|says|told me|reckons|claims) (id|i had|ive|i) ~4
      (karaoke|curry|wine|pint|coffee|burrito|shoes|tequila|nap) be a mistake
      ^ left off the ~1 (announcement|credits|list|invite)`,
  },

  'self-doubt': {
    certain: `
      (imposter|impostor), self doubt
      (doubt|second guess|question|@not trust) (myself|my own|my ability|my abilities|my competence|my skills|
        my judgement|my judgment|my worth|everything i)
      (feel|im|am) ~3 (a|an) [total|complete|absolute|massive] (fraud|failure|fake|phony|hack|amateur|burden|
        disappointment|liability|loser)
      (feel|im|i am) [like im] [@very|just] (stupid|dumb|useless|incompetent|inadequate|worthless|incapable|
        unqualified|underqualified|inferior|thick|clueless|mediocre)
      (im|i am|am i|i be|feel|ill|^|maybe|i might|i may) ~2 (not|never) [be] @able enough
      (am i|if im|whether im|if i am|whether i am|@not think im|not sure im|@not feel) ~2 (@able enough|
        any good|capable|competent|qualified|up to|right person|ready for|bad at|too slow|too old|the problem|
        good at|stupid)
      [@not] [really|just] cut out (for|to be), out of my (depth|league), in over my head
      (have what it takes|weak link|weakest link|dead weight)
      (lose|knock|shake|shook|shatter|destroy|dent|no|zero|low) ~2 confidence
      confidence ~3 (gone|shot|low|floor|shattered|knock|hit|zero|tatters|rock bottom)
      (dumbest|slowest|weakest|worst|least qualified|stupidest) (one|person) (in|on|here)
      (@not|not sure) [really|think i|i] (deserve|belong) (here|this|the|it|to be|in|my)
      (be|get) found out
      (why|shouldnt have|should not have|regret|mistake) ~2 (hire|promote|pick|chose) me
      (picked|hired|chose|promoted) the wrong person, (never|ever) ~1 any good, i suck, who am i to
      lose my (touch|edge|nerve)
      (im|i am) [just|@very] (bad|terrible|rubbish|crap|awful|useless|no good|not good|shit|hopeless) at
      (no idea|no clue|@not know) what (im|i am) doing
      do i (even|actually|really) (know|belong|deserve|have)
      (feel|felt) like (a|an|such a) ~1 (con artist|conman|charlatan|sham|pretender|child playing|kid playing|
        kid in|passenger|spare part|joke|waste of)
      (lack|lacking|losing) [of|in] [self] (confidence|belief|esteem)
      (deserve|deserves|need) (better than me|someone better|a better|a proper|a real|someone who knows|
        someone who actually)
      i wouldnt (hire|keep|trust|pick|promote|choose|employ|want|book|pay) (me|myself)
      (i|maybe i|people|perhaps i) [just|simply] @not have the (brain|brains|hands|head|eye|stomach|talent|
        knack|temperament|personality|patience|skills|mind|ability|instinct)
      (am i|if im|whether im) ~2 enough (to|for|$)`,
    likely: `
      (smarter|better|faster|quicker|sharper|more capable|more competent|more talented) than (me|i am|i ever|
        ill ever|mine)
      (everyone|everybody) else ~2 (get it|know what|seem to|have it together)
      (just|only|all|pure|down to) (luck|a fluke), (whats|what is) wrong with me
      (not sure|@not know if|@not think|wonder if|wonder whether|doubt) (i can|ill ever|i could|i have|im)
      (faking|fake) it, why cant i
      maybe (its|im|i be) (me|the problem|just|not|never)
      (im|i am|feel like) ~1 a (bad|terrible|rubbish|crap|awful|lousy|shit)
      feel like an idiot
      (i must|am i|i might|i may|maybe im) [just] [be] too (weak|slow|old|soft|stupid|dumb|quiet|shy|thick)
      (playing at|pretending to be|cosplaying|playing dress up)
      a (real|proper|better|good|decent|competent) @occupation (would|wouldnt|wouldve)
      (maybe|what if) (theyre|hes|shes|they are|they were|he was|she was) right
      (figure|work|find|realise|realize|notice|see|discover) [out] [that] (i have no|i dont know|im not|
        i cant|through me|im a|im just|i know nothing)
      (have|got) no business, compare myself, (anyone|a monkey) (could|would) (do|have|look)
      (fooled|fooling|tricked|conned) (them|everyone|people)
      (hired|promoted|picked|let in|got in) by (mistake|accident)
      (peaked|a has been|past it|washed up|one trick pony)
      why (would|does|do) anyone (listen|trust|pay|hire|want|read)
      (see|find out|realise|know) (what|who) i really am
      (cleverer|brighter|more qualified|more experienced|more confident|more senior) than (me|i am)
      (have|got) the (temperament|personality|brains|talent|chops|stomach|patience|skills|nerve) (for|
        to) ... (not sure|doubt)
      (not sure|@not think|wonder if|doubt) (ive|i) (got|have) (the|what|it)
      (id|ill|i would) [only|just] (embarrass myself|make a fool|fail|mess it up|be laughed)
      (hiring|promoting|picking) me (was|were) a
      (whod|who would) (pay|hire|want|listen to|trust) me
      (ive|im|i have|i am) (got|getting|gotten) worse
      waiting (to be|for the|for someone to) (tap|found|exposed|rumbled|unmasked|realise|notice)
      (worry|afraid|scared|feel|think) [that|like] (im|i am) (underperforming|failing|letting everyone down|
        falling short|not doing well|not doing a good job|holding the team back)
      i @not (believe|trust) (i can|my own|my hands|my eye)
      (fell|landed|dropped) in my lap ... (doubt|dont know how|luck)
      i doubt i (ever|can|could|will|have|am), too polite to (say|tell me), (been|im) getting away with it
      only (keep|hired|picked|promoted|chose) me because
      (suspect|think|worry|maybe|fear) (im|i am) [just] not [very|that|much] (good|bright|clever|talented|
        smart)
      a (better|real|proper|good|competent) ~1 (would have|wouldve)
      (@not know|not sure|wonder) (if|whether) i should (be|even|still)
      (well|good) enough to be (paid|here|trusted|doing), in spite of me, maybe i (was|am) never
      (better|faster|quicker) at (this|it|the job|everything) than (me|i am)
      must regret (hiring|promoting|picking) me
      (theyd|team would|they would|youd|wed) be better off (with someone|without me)
      everyone ~3 (gets|understands|gets on with) it and i`,
    concepts: {
      introspection: `
        (i|keep|start to|^) ~1 (wonder|ask myself|doubt|question|suspect|keep thinking|cant help thinking|
          cant shake)
        (maybe i|maybe im|perhaps i|perhaps im|what if i|what if im|am i|should i even|will i ever|part of me|
          voice in my head|little voice|deep down|secretly|convinced|not sure i|not sure im|dont think i|
          dont think im|starting to think|beginning to think|used to think i|used to be|thought i was|
          who was i kidding|kidding myself|any day now|matter of time)
        feel (like|so|such|small|tiny)
        (i|^) (still|honestly|really|sometimes|often) (think|feel|worry|believe) (i|im|ive)
        i think (ive|im)
        (all i can think|suddenly i|perhaps some|maybe some)`,
      competence: `
        (@able enough|any good|good at|bad at|talent|talented|the brain|the brains|the head for|the hands for|
          the stomach for|the eye|ability|competent|incompetent|capable|deserve|belong|qualified|fluke|luck|
          lucky|suited|built for|made for|meant for|fit for|fit to|up to it|up to this|up to the job|
          have it in me|hack it|material $|right for|wrong job|wrong career|wrong profession|do this job|
          do this $)
        (stupid|dumb|thick|useless|idiot|fraud|failure|fake|insecure|inadequate|mediocre|average|hopeless|
          talentless|rubbish|winging it|bluffing|blagging|pretending)
        (call myself|should be|ever be|even be|really) (a|an) ~1 (@occupation|@boss|artist|professional|
          scientist|lawyer)
        (nothing|anything) (intelligent|useful|original|worth|to offer|to say|to contribute|special)
        (only|just) [ever] [been] good at, no (ideas|eye|feel|flair|instinct)`,
      comparison: `
        (everyone else|the others|everyone here|everyone around|everyone in|the juniors|the grads|the interns|
          the intern|the apprentice|the trainee|the new girl|the new guy|the new hire|new starters|my peers|
          my cohort|my year|classmates|people my age|half my age|other peoples|their portfolios|they all|
          next to them|next to her|next to him|compared to|compared with)
        my ~2 (next to|beside|against|alongside), (hers|theirs|his) (has|is|are|was|looks)`,
      shortfall: `
        (i|im|^|and) still (cant|dont|need|have to|get|ask|google|freeze|shake|struggle|not|the)
        (i|and i) (cant|couldnt|dont) (even|seem|do|get|understand|follow|keep)
        (i|im) [just] (nod|nodding|freeze|lost|struggle|flounder|fumble|stumble)
        (rehearse|triple check|too scared to|afraid to ask|scared to ask|didnt dare|darent|didnt apply|
          talked myself out)
        mine (look|feel|seem), @count years (in|and|of this)`,
    },
    exceptions: `
      (he|she|they|@role) ~2 (question|doubt) my
      confidence (in|interval) (the|management|him|her|them|this|our|leadership)
      @not deserve (this|that|to be) (treat|spoken|shouted|yelled)
      work cut out, @not think i can ~5 (in time|on time|by), (he|she|guy|it|they) used to be
      @not trust myself to (reply|speak|answer|say|stay)`,
  },

  'job-insecurity': {
    certain: `
      (layoff|redundancy|redundancies|downsizing|furlough|retrenchment|retrenched|rif|severance|lay offs|
        pink slip|hiring freeze|chopping block|days are numbered|last in first out)
      (laid|laying|lay) ~2 off, make ~2 redundant
      (job|staff|headcount|workforce|staffing) (cut|loss|reduction|insecurity)
      (no|zero|little|poor|lack of|worried about) job (security|stability)
      get the (sack|axe|boot|chop), (on|start) a pip, performance improvement plan
      (@i|im|might|could|ill|gonna|going to|about to|about|of) (get|be) [getting|being] (fired|sacked|canned|
        axed|let go)
      (fire|sack) me
      (people|staff|others|more|team|half|#|@peer) ~3 (be|get) let go
      let ~1 (people|staff|#|two|@many) ~1 go
      [might|could|will|going to|gonna|if i] (lose|fear for|worried about|scared for|worry about|
        cost me) @my (job|position|livelihood)
      (still have|even have|out of) a job, still work (there|here) $
      @my (job|role|position|post|department|team|contract) ~4 (at risk|on the line|eliminated|axed|
        outsourced|offshored|in danger|under review|going away|dissolved|disbanded|terminated|@not safe|
        not exist|be safe)
      (hours|shifts) ~2 (cut|slashed|reduced|dropped|halved)
      (cut|slash|reduce|halve) (@my|everyones) (hours|shifts)
      @not ~1 (renew|extend) ~1 contract, contract ~4 @not ~3 (renew|extend), probation ~3 (extend|fail)
      (extend|fail) ~1 probation
      (company|firm|business|startup|store|shop|plant|factory|branch|restaurant|depot|agency|cafe|clinic|
        mill) ~3 (go under|go bust|go bankrupt|closing down|shutting down|folding|out of money|out of cash|
        for good|in administration|might close|may close|be sold|for sale)
      (job|role|position|post) ~2 (insecure|unstable|precarious|uncertain)
      (fear|afraid|scared|worried|terrified) ~4 (fired|sacked|let go|terminated|losing my job|unemployed)
      (got|was|been|being|get) (fired|sacked|terminated|let go|dismissed) (from|today|for|after|without|
        yesterday|last|this|$)
      (fire|fires|firing|sack) (people|employees|staff|you|anyone)
      (given|handed|got|served) (my|our) (notice|p45|cards|marching orders)
      (reapply|re apply|interview|apply|compete) for (my|our) own (job|role|post)`,
    likely: `
      (im|i be|ill be|i might be|am i|whos|i could be|=were) next
      on thin ice, writing ~1 on the wall, final [written] warning, consultation (period|process|letter)
      at risk (letter|pool), (months|weeks) of (runway|cash), (miss|@cant make|@not make) payroll
      replace ~2 (by|with) (ai|a bot|robots|machines|contractors|software)
      (close|shut) [down] (our|the|two|#) (branch|plant|factory|location|department|division|stores)
      (rumour|talk|round|more|announce) [of|about] (cuts|restructure|closure)
      (might|could|may) be (out|gone) by
      (#|two|@many) of us ~4 (#|one|two|@many) (job|post|role|position|spot|place)
      my (job|post|role|name|position|team) ~1 @not (on|in) the ~3 (structure|chart|budget|plan|rota|schedule|
        timetable|roster)
      (keep|keeping|kept) (me|us) on (after|past|or|$)
      how long (have i|do i have|until they|before they|ive got|weve got|we have left)
      nothing lined up
      (told|said) ~2 (not to come in|dont come in|not to bother coming)
      last chance
      (may|might) not (have a job|be here|need me|need us|be needed|be open)
      no longer (needed|required), surplus to, only keep (#|one|two|three|half) of (us|the)
      (role|post|job|position) (will|may|might|could|to|be going to|has to|have to) (go $|be cut|be lost|
        disappear|be axed)
      (have|get|want|manage|force|push) me out, down to (#|one|two|three) (shift|day|hour) a week
      (money|cash|funding|runway) (until|for another|to last until) ~1 (january|february|march|april|may|june|
        july|august|september|october|november|december|spring|summer|christmas|months)
      (train|training) (my|our) replacement
      (train|training) the ~2 (on|to do) my (job|tasks|work)
      (walked|walking|escorted|left) [out] with a [cardboard] box
      (software|tool|ai|bot|machine|robot) (do|can do) ~4 (what i do|my job)
      (showing|show) (people|buyers|men) (round|around) in suits
      (our|my) (branch|store|site|school|ward|office|plant|depot|team) ~4 (closure|at risk|under review)
      (#|@many|half the|our|some) (jobs|posts|roles|positions) (to go|going|at risk|will go|cut)
      let (us|me) [all] go $
      (may|might|will|could) have to (shut|close|sell|fold)
      (bought|taken over|acquired|swallowed) by ... (need|duplicate|overlap|own)
      (mines|mine is|im|my role is) in the (pool|firing line|frame)
      @not need (two|both|all|as many|so many) ~1 (@occupation|of us|people|staff)
      (dropping|closing|shutting|axing|selling|scrapping) our (base|site|route|line|unit|ward|team|office|
        shop|store|depot|division)
      stopped (putting|giving|offering|booking) me ~2 (rota|schedule|shifts|work|hours)
      @boss ~4 (packing it in|selling up|calling it a day|closing up for good)
      (some|few|half|many) [of us] [will|may|might|could] be let go
      only (needs|wants|keeps|keeping|taking) (#|two|@many) of (the|us|our)
      (dropping|ditching|replacing|shedding|binning) (us|freelancers|contractors|the temps)
      (consulting|consultation|vote|talks|proposal|plans) (on|about|to) (closing|close|shutting|cutting|
        merging)
      (switching|moving) to (remote|machine|automated|self|ai|an app|an agency) ... (contract|us|my|our)
      (half|most|third|#) ~2 (team|department|staff|office|floor) (got|be|have been) (cut|axed|sacked|fired|
        canned|gone)
      my (role|job|post|position) [be] being (reviewed|looked at|phased out|deleted|cut|merged|made)
      @not pass [my] probation
      (temp|my|fixed term|agency) contract (end|run out|expire|finish) (@soon|next month|soon)
      (a|my|to|for) consultation meeting, (grant|funding|lease|visa) @not (renewed|extended)
      @not need two of (me|us), last (one|person) in [$] and`,
    concepts: {
      threat: `
        (contract|funding|grant|visa|cover|lease|placement|secondment|season|money|budget|runway|
          fellowship) ~4 (end|run out|expire|be up|pulled|cut|finish|stop|lapse|gone|dry up|withdrawn|slashed|
          fell through)
        (restructure|restructuring|reorg|reorganisation|reorganization|headcount|outsource|offshoring|
          bankrupt|insolvent|liquidation|administrators|receivers|bailiffs|merger|merging|takeover|
          acquisition|acquired|buyout|bought out|new owners|efficiencies|streamlining|rightsizing|closure|
          =consultants|org chart|relocating|=cuts|cutbacks|cost cutting|cost savings|deficit|=consultation|
          out to tender|for sale|selling up|sold the|winding down|measuring up)
        (probation|fixed term|zero hours|on the bench|rolling contract|temp contract|renewal)
        (an ai|the ai|ai tool|ai that|ai will|ai can|ai is|ai does|with ai|to ai|by ai|using ai|new ai|
          trialling ai|chatgpt|chatbot|robot|self checkout|self service|kiosk|automation|automate|driverless|
          machine translation)
        lose ~2 (biggest|main|largest|only|anchor|major|the|its|our) ~1 (client|account|customer|contract|
          tender|funder|retainer|franchise|funding)
        (pay|wages|salary|paycheck|payroll) ~2 (late|bounced|delayed|short)
        (orders|work|bookings|shifts|sales|enrolment|enrollment|numbers|takings|footfall|revenue|hours|
          commissions) ~2 (dry up|down|dropped|tanked|falling|fallen|halved|thin)
        (off|not on) ~3 (schedule|rota|roster), (no|only #|only one|only two|fewer) shifts
        (close|shut|drop|cut|axe|scrap|lose|merge|mothball) (one|two|three|a|another|#|our|the night|
          the second|half the) ~1 (class|branch|store|site|line|shift|ward|office|team|post|role|route|depot|
          plant|department|programme|program)
        only (keep|need) (one|two|#|half), (escorted|walked) out, (empty|cleared) desks
        (accounts|slack|badge) ~1 deactivated, (invite|meeting|call) ~3 =hr, =hr ~3 (invite|meeting)
        (contract|contracts) up, order book ~2 (empty|thin|bare), (investors|funders) (passed|pulled|walked)
        (all hands|town hall) ... =hr, (bought|taken over|swallowed) by
        (losing|lost) (the|its|our) (franchise|licence|lease|accreditation)
        only # ~1 (enrolled|signed up|registered), going (online|digital) only
        (shutting|closing|axing) (#|two|@many) *s`,
      stake: `
        (mortgage|rent|savings|bills|kids to feed|job hunting|job boards|job ads|job alerts|indeed|cv|resume|
          linkedin|unemployed|dole|plan b)
        (my|our) (job|role|post|position|future|days|turn|name)
        (who stays|who goes|one of us|whos next|newest|last in|last hired|least senior|most expensive|
          first to go|agency staff|temps|im agency|im a temp)
        (what happens to|where that leaves|what that means|how this goes|how this ends|can all count|
          do the math|do the maths|can guess|not stupid|not a good sign|doesnt look good|bad sign|ominous|
          then what|what then|after that $|need us|need me|replace us|replace me|what i do|still be here|
          by christmas)
        (no|any) (word|news|mention|promises|guarantee|talk) (on|of|about|yet|$)
        @nobody ~2 (say|tell|mention|confirm)
        (wont|cant|wouldnt|couldnt) (say|promise|confirm|guarantee|look me|look us)
        (rumour|uncertain|uncertainty|limbo|safe), (gone|its|been) [very] quiet, look (us|me) in the eye
        ours (is|might|could|may), my ~2 (agencies|clients|retainers)
        (mine is|mines|including mine|including ours|some of us)`,
    },
    exceptions: '(data|server|network|power|add|build|built) ~1 redundancy, lay off the, probation officer',
  },

  exhaustion: {
    certain: `
      (=exhausted|exhausting|exhaustion|knackered|burnout|fatigued|frazzled|zonked|pooped|weary|🪫)
      (burn|burnt) out, (worn|wiped|tapped|wrung|tired|hollowed) out, (wear|wore|wipe|grind) me (out|down)
      (drain|exhaust) me
      @im (tired|drained|shattered|wrecked|fried|depleted|wiped|cooked|sleep deprived|run down|worn down)
      @im (=spent|=beat|dead|done in|toast|destroyed|broken) $
      (@very|dead|bone|dog|this|that|how) (tired|drained|draining|tiring)
      (tiring|draining|gruelling|grueling) (day|week|shift|month|job|work)
      run on (fumes|empty|no sleep|caffeine|# hour), nothing left (in the tank|to give|in me|for|$)
      (no|zero|out of) energy, dead on my feet, (a|total|^) zombie, end of my (rope|tether)
      (brain|head|mind) ~2 (fried|mush|soup|melted|dead|cooked|porridge|toast|scrambled|gave up|
        stopped working)
      @cant (keep my eyes open|stay awake|get out of bed|think straight|see straight|feel my feet|
        feel my legs|string a sentence|form a sentence|lift my arms)
      (everything|whole body|every muscle|every bone) (hurt|ache)
      could sleep for, barely (standing|awake|functioning|upright), take (it all|everything|it) out of me
      (suck|drain) the life
      worn (right|completely|clean|so) (through|out|down|thin)
      (hollow|wring|wrung|wipe|burn|burnt|tire|knock) me out
      (im|i am|feel like|i be) [just] (a|an) ~1 (husk|shell|wreck|corpse|zombie|dishcloth|dishrag|rag|puddle)
      (cream crackered|bushed|dog tired|dead tired|out on my feet|on my last legs|on my knees $|
        running on nothing|bone weary|half dead|walking dead|out of spoons|no spoons|burning the candle|
        spent force|😴|🥱)
      grind me (to|into), (chew|chewed) me up, (so|@very|im) =spent (i|that|and|today|after)
      dead (behind the eyes|inside|to the world)`,
    likely: `
      (tired|drained|draining|tiring|fatigue|shattered)
      (legs|feet|body|arms) ~2 (jelly|lead|dead|give out|give up|wrecked|destroyed|broken|done $)
      (break|wreck|destroy|flatten) (my body|me), hit by a (truck|bus|train)
      (tank|battery|energy) ~2 (empty|flat|zero|gone|at #)
      @cant (move $|function|stand up|get off the|get up)
      (shift|day|week|job|work|today|term|season|place) ~1 (took|takes|taken) (everything|it all|all i|
        the lot|its toll|a toll)
      (shift|day|week|job|today|term|season) ~1 (finished|killed|flattened|emptied|ended|floored|wrecked|
        broke|broken) me
      (too|no strength|@not have the energy) ~1 to (cook|eat|shower|speak|talk|move|undress|chew|think|cry|
        stand)
      (sleep|weekend|days off|rest|coffee|holiday) ~3 @not (help|fix|refill|touch|enough|work)
      (got|have|theres) nothing left, (nothing|none) in the tank, every (part|inch|bit) of me
      (nod off|fall asleep|doze off|asleep) (standing|at my desk|at the wheel|mid|on my feet|in my uniform|
        upright|at the lights|at a red)
      (run|live|survive) on (coffee|caffeine|red bull|energy drinks|adrenaline|sugar)
      (eat|ate) me alive, how done i am
      (weekend|holiday|sleep) [be] (going to|gonna|will|can) (fix|cure|touch) this
      (fall asleep|nod off|doze off) in the (staff|car|van|cab|break|toilet|loo|office|bath)
      (crawled|crawl|hauled myself|dragged myself) (up the stairs|into bed|home|to bed|through the door|
        through the day|to the car)
      (has|have|nearly|about) (finished|flattened|broken|floored|destroyed|killed) me $
      @cant (form|string) (sentences|words|two words), can (barely|hardly) (stand|walk|move|speak) $
      (slept|sleep) in my (clothes|uniform|boots|scrubs)
      (fell asleep|nodded off|dozed off|passed out) (against|over|holding|with a|with my|into my|sitting)
      (worked|ran|run) myself (ragged|into the ground|flat|so flat|sick)
      burnt to a crisp, barely (a person|human|alive|conscious)
      (feet|legs|back) (have|has) (died|given up|gone)`,
    concepts: {
      symptom: `
        (fall asleep|nod off|pass out|doze off|drift off|conk out|crash out|collapse|asleep|face down|
          faceplant|flop|slump)
        stare (at|into) ~1 (wall|ceiling|space|nothing|screen|cells|void)
        (sit|lie|lay) (in|on) the ~1 (car|floor|driveway|stairs|shower|dark|van|carpet)
        (feet|back|legs|eyes|knees|hands|arms|bones|shoulders|body|head|neck|eyelids|hips|voice) ~2 (killing|
          ache|hurt|burn|throb|sore|screaming|shaking|gone|heavy|twitch|sting|seized|swollen|like lead|
          concrete|closing|pounding)
        (no|barely|hardly|@not) sleep
        (slept|sleep) [for] (10|11|12|13|14|ten|eleven|twelve|thirteen|fourteen) hour
        (2|3|4|two|three|four) hour [of] sleep, straight to (bed|sleep)
        (in bed|bed) (by|at) (6|7|8|six|seven|eight)
        (drag myself|dragging|crawl|stagger|limp|hobble|autopilot)
        (hollow|numb|feel empty|husk|shell of|brain fog|foggy|fog|yawn|bleary|dizzy|delirious|aching|achy|
          =spent $|=beat $|sleepy|drowsy)
        @nth (coffee|energy drink|red bull|espresso)
        @cant (speak|talk|move|lift|stand|walk|think|face|remember my|remember the drive|form|climb|feel|
          get up|get off|be bothered|manage a)
        (forgot|forget) (my own|how to|the word), (cereal|toast|crisps|crackers) for (dinner|tea)
        (no|out of) words
        (cried|cry) (in the car|over nothing|on the way|in the shower)
        keys in the fridge, @not (care|feel anything) (anymore|any more)
        (milk|keys|phone|kettle|remote) in the (cupboard|fridge|oven|microwave|freezer)
        (cried|cry|wept) (at|over) (a|an|the) ~1 $`,
      exertion: `
        (@nth|@many|#) ~1 (night|double|shift|day|week|close|earlies) (in a row|straight|running|on the trot|
          back to back|without|of #|on $)
        (#|ten|eleven|twelve|thirteen|fourteen) (hour|h) (shift|day|on|of|standing|driving|straight)
        on my feet
        (after|since|from|post|off) [the|my|a|that|this|another|todays] ~1 (shift|work|nights|double|service|
          week|close|on call|harvest|clinic|round|rush)
        (busy|peak|tax|audit|wedding|exam) season
        (long|brutal|heavy|hard|endless|what a) (day|week|shift|night|month|term)
        ## k steps, (day|night|week) (#|@many) of, end of (term|the shift|the week), ## steps
        (trial|audit|season|term|harvest|tour|shoot|launch|trials) [be] (over|done)`,
      aftermath: `
        (in my|with my|still in) [work] (uniform|clothes|scrubs|boots|shoes|coat|whites|hi vis|lanyard|apron|
          overalls)
        (shoes|boots|coat|lanyard) [still] on
        (driveway|red light|missed my stop|past my stop|end of the line|at my desk|on the bus|on the train|
          at the wheel|fully dressed|fully clothed|standing up|mid sentence|in my dinner|fork in)
        (got|get|came|come) (home|in|through the door), (engine|lights) (off|on), woke up`,
    },
    exceptions: `
      (tired|weary) of, sick and tired, =exhausted (all|every|the|our|my|their)
      (drained|shattered|wiped|fried|cooked|wrecked) (the|a|an|my|all|down|some|#|rice|chicken|eggs|dinner|
        lunch)
      (phone|laptop|car|van|scanner|forklift) battery
      (@system|bulb|motor|fuse|tyre|tire|belt|brake|bearing|boots|shoes|glass|screen|budget|stock|pool|blade|
        window|pump|supply|phone) ~2 (burn out|burnt out|worn out|worn down|drained|shattered|=exhausted|
        wiped out|tired)
      (he|she|they|@client|kids|students) (be|look|seem) ~1 (tired|=exhausted|drained|burnt out)
      (tired|=exhausted|knackered|shattered|wiped out|worn out|drained) ~1 (from|after) ~3 @leisure`,
  },
};
