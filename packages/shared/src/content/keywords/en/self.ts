import type { FamilyKeywords } from '../keywordMap';

export const SELF: FamilyKeywords<'self'> = {
  mistake: {
    certain: `
      my [own|stupid|silly|dumb|careless] (mistake|error|bad $|fault|blunder|screwup|screw up|cock up|
        fuck up|slip up|oversight|typo|mix up|miscount|miscalculation|slip|goof|balls up|carelessness)
      (@i|keep) make ~3 (mistake|error|blunder|typo|mess of|hash of|wrong call|bad call)
      (rookie|stupid|silly|dumb|careless|costly|embarrassing) (mistake|error)
      (@i|keep) [royally|badly] (mess|screw|fuck|cock|slip|stuff|mix|muck|goof) [it|that|things|this] up
      @i (botched|bungled|fumbled|flubbed|goofed|miscounted|miscalculated|misread|mislabelled|mislabeled|
        misquoted|mistyped|misspelled|misspelt|misjudged|misfiled|mispriced|mismeasured|misheard|transposed|
        overwrote|overcharged|undercharged|overpaid|underquoted|shortchanged|double charged|fat fingered|
        blew it|dropped the ball)
      @i @action ~6 wrong, (thats|that ones|that was|this ones|totally|entirely) on me $, mea culpa
      (hit|clicked) reply all, =replied all, @i (blanked on|spaced on), slip my mind
      (should have|shouldve) (checked|double checked|caught|noticed|tested)
      @i (=broke|took down|brought down) (prod|production|the build|main|staging|the site)`,
    likely: `
      (@i|completely|totally|clean) =forgot, @i (accidentally|overslept), by (mistake|accident)
      (own|fess) up, kick myself, @iam wrong
      (oops|whoops|facepalm|🤦|doh|like an idiot|cc not bcc|force pushed), myself to blame, ^ my doing $
      @i (missed|slept through) ~2 (@meeting|appointment|email)
      @i (missed|overlooked|skipped|left out|left off) ~2 (step|typo|error|detail|dose|allergy|zero|decimal|
        line|check|signature|clause|bug|item|page|column|digit)
      (i|and) @not (save|check|double check|notice|attach|lock|back up|tighten|spot)
      realised ~1 (id|i had|i) ~6 (wrong|forgotten|missed|twice|left), (cut|measure) ~5 (too short|short $)
      wrong (file|version|address|@client|table|dose|date|number|price|order|account|size|part|attachment|
        branch|room|colour|color|name|house|day|person|box|label|figure|wall|side of)
      (^|i) (never|didnt) (send|submit|book|order|save|lock|file|press|attach|latch|secure|strap|label|
        pass on) (the|it|them)
      @i =left ~5 (unlocked|open|running|overnight|on all|off the|on the roof|on the train|unplugged|
        unsigned|out all)
      (it|that|which|culprit) (be|turned out to be) me $
      (error|mistake|typo|bug) ~2 (be mine|i made|i introduced|i caused|of mine)
      my (change|commit|code|script|query|migration|formula|typo) ~1 (broke|took down|wiped|deleted|caused|
        crashed)
      (id|i had) (forgotten|missed|misread|mixed|swapped)
      @i (saved|recorded|wrote|copied|pasted|pushed) over
      @i @action ~8 # [th|st|nd|rd|mg|ml|mm|k] [$] (instead of|not) [the] #
      @i (quoted|sent|submitted|shipped|published|posted|invoiced|deployed|printed) ~3 without (the|vat|tax|
        checking|testing|including|attaching)
      @i locked ~3 (inside|in the), @i put (petrol|diesel|salt|sugar) in the
      (big|huge|major|bad|another) (mistake|blunder|screw up), cc instead of bcc
      @i missed a ~1 (fracture|payment|flaw|crack), @i (proofed|typed|signed off) (it|that|them) $
      @i =missed a ~1 (on|in) (a|the), ^ i did that $, went home with the ~2 in my
      @i (sent|used|quoted|printed) (last years|last months|the old|an outdated)
      @i (drilled|cut|dug) ~1 (through|into) a ~1 (pipe|cable), (error|mistake|typo) in my`,
    concepts: {
      ownAction: '(^|i|id|ive|i had) [only|somehow|then|stupidly] @pastVerb, my (own|fault|error)',
      error: `
        (wrong|wrongly|mistake|mistakenly|error|typo|accidentally|=forgot|forgotten|incorrect|incorrectly|
          mix up|muddled|misread|blunder|slip|upside down|backwards|instead of|decimal|placeholder|unmuted|
          reply all|off by #|out by #|too short|still in it|unlocked|mic off)
        without (checking|saving|reading|looking|testing|the attachment|a signature|the lid|gloves|signing|
          the keys)
        (paid|charged|sent|ran|booked|posted|ordered|billed|entered|counted|dosed|salted|submitted) ~5 twice
        (till|drawer|register|count|float) ~2 (short|down|off|out), too (long|much|hot|far|early) $
        be (supposed|meant) to (go|be) (to|in|for)
        a different (flat|house|patient|client|address|room|order)`,
      damage: `
        @i (=broke|dropped|spilled|spilt|burnt|burned|scorched|scratched|dented|deleted|wiped|ruined|
          clipped|scraped|chipped|stripped|crashed|flooded|shrank|nicked|overcooked|knocked|reversed|backed|
          misplaced|smashed|cracked|bent|shorted|fried|blew|melted|bleached|tore|ripped|contaminated|
          corrupted|bricked|killed) (a|the|two|#|half|into|through|over|someones)
        @i (lost|locked) (the|a|my) ~1 (key|file|sample|cheque|parcel|form|receipt|badge|data)`,
      remorse: `
        (mortified|mortifying|embarrassing|embarrassed|ashamed|cringe|idiot|muppet|stupid|careless|sheepish|
          guilty|💀|🙈|😳|stomach dropped|heart sank|feel awful|feel sick|why did i|go me|only noticed|
          only realised|lesson learned|oh no)`,
      repair: `
        (apologise|apology|confessed|owned up|incident form|datix|correction|rollback|reissued|reprint|
          rework|binned|in the bin|scrapped|ruined)`,
    },
    exceptions: `
      (@role|@name|he|she|they|someone|supplier|vendor|warehouse|kitchen|system) ~1 (@action|
        =forgot) ~5 [wrong|mistake|error]
      (say|apparently|somehow|like|decided|insist) ~3 my fault
      =forgot [to] ~1 (eat|lunch|umbrella|drink|how|what|headphones|charger|coffee|breakfast|buy|water|
        wallet|coat)
      (nothing|something|what|anything|everything) ~2 wrong, go wrong, dropped ~3 (off|round), get me wrong
      lost (a|the|#|half|my|two) ~1 (hour|day|morning|afternoon|sale|deal|job|place|thread|temper)
      (@role|@name|@occupation|he|she|they|someone|supplier|vendor|theyd|hed|shed) ~2 (@pastVerb|
        have) ~6 (wrong|instead of|mistake|error|typo|upside down|backwards)
      (found|spotted|caught|fixed|corrected|traced|noticed|flagged|solved) ~3 (error|mistake|typo|wrong)
      (@their|someone elses|suppliers|system|certificate|server) ~1 (error|mistake|typo), instead of *ing
      (forgotten|=forgot) (what|where|my place|my last), same error, error (message|log|rate|handling|code)
      wrong (kind|sort|type) of, (said|says|told me|reckons|claims) (id|i had|ive|i) ~4
      wrong (side of the bed|foot|career|job|field|profession|with me), feel like an idiot
      (now|arriving|due|coming) @soon instead of, that i should have checked
      =forgot (my|his|her) (anniversary|birthday), about my carelessness, instead of being`,
  },

  'self-doubt': {
    certain: `
      (imposter|impostor), self doubt
      (doubt|second guess|question|@not trust) (myself|my own|my ability|my competence|my skills|
        my judgement|my judgment|my worth|everything i)
      (feel|@iam|am) ~3 a [total|complete|absolute|massive] (fraud|failure|fake|phony|hack|amateur|burden|
        disappointment|liability|loser)
      (feel|@iam) [like @iam] [@very] (stupid|dumb|useless|incompetent|inadequate|worthless|incapable|
        unqualified|underqualified|inferior|thick|clueless|mediocre)
      (@iam|am i|feel|ill|^|maybe|i might|i may) ~2 (not|never) [be] @able enough
      (am i|if @iam|whether @iam|@not think @iam|not sure @iam|@not feel) ~2 (@able enough|any good|capable|
        competent|qualified|up to|right person|ready for|bad at|too slow|too old|the problem|good at|stupid)
      [@not] cut out (for|to be), out of my (depth|league), in over my head
      (have what it takes|weak link|weakest link|dead weight)
      (lose|knock|shake|shatter|destroy|dent|no|zero|low) ~2 confidence
      confidence ~3 (gone|shot|low|floor|shattered|knock|hit|zero|tatters|rock bottom)
      (@not|not sure) [think i|i] (deserve|belong) (here|this|the|it|to be|in|my), (be|get) found out
      (why|shouldnt have|should not have|regret|mistake) ~2 (hire|promote|pick|chose) me
      (picked|hired|chose|promoted) the wrong person, (never|ever) ~1 any good, i suck, who am i to
      lose my (touch|edge|nerve)
      @iam [@very] (bad|terrible|rubbish|crap|awful|useless|no good|not good|shit|hopeless) at
      (no idea|no clue|@not know) what @iam doing, do i (even|actually|really) (know|belong|deserve|have)
      (lack|losing) [of|in] [self] (confidence|belief|esteem)
      (i|maybe i|people|perhaps i) @not have the (brain|hands|head|eye|stomach|talent|knack|temperament|
        personality|patience|skills|mind|ability|instinct)
      (am i|if @iam|whether @iam) ~2 enough (to|for|$)
      deserve (better than me|someone better|someone who|a better|a real)`,
    likely: `
      (smarter|better|faster|quicker|sharper|cleverer|brighter|more @able) [at ~2] than (me|@iam|i ever|
        ill ever|mine)
      everyone [else] ~2 (get it|know what|seem to|have it together)
      (just|only|all|pure|down to) (luck|a fluke), (whats|what is) wrong with me
      what am i (for|doing here|good for), fake it, why cant i, compare myself
      (not sure|@not know if|@not think|wonder if|wonder whether|doubt) (i can|ill ever|i could|i have|
        ive got|@iam|i should be|i ever)
      maybe (its me|@iam the problem|@iam just|@iam not|@iam never|@iam too)
      (maybe|what if) (theyre|hes|shes|they be|he be|she be) right
      (@iam|feel like) ~1 a (bad|terrible|rubbish|crap|awful|lousy|shit)
      feel like (a|such a) (idiot|charlatan|sham|child|kid|joke|con artist)
      (playing at being|pretending to be a|cosplaying|playing dress up|in a trenchcoat|in a trench coat|
        peaked|a has been|one trick pony)
      a (real|proper|better|good|decent|competent) ~1 (would|wouldnt|wouldve)
      (for|not) (the|a) (real|proper) @occupation
      (figure|work|find|realise|realize|notice|see|discover) [out] [that] (i have no|i dont know|@iam not|
        i cant|through me|@iam just|i know nothing|what i really am)
      (have|got) no business, (fool|trick|conned) (them|everyone|people)
      (hired|promoted|picked|let in) by (mistake|accident)
      (why would anyone|why does anyone|whod|who would) (listen|trust|pay|hire|want|read)
      (hiring|promoting|picking) me be a, (ive|@iam) get worse, @iam getting away with it
      waiting (to be|for someone to) (found|exposed|rumbled|realise|notice), too polite to (say|tell me)
      better off without me
      (worry|afraid|scared|feel|think|suspect|fear) [that|like] @iam (underperforming|failing|
        letting ~2 down|falling short|not doing|holding ~2 back|not @able)
      only (keep|hired|picked|promoted|chose) me because, in spite of me, if @iam any good
      (worse|suffer) ~2 because ~2 me, (insecure|unsure|inadequate) (about|of|in) (my|myself)
      question (whether|if) (i|@iam), @not feel confident, what (business|right) (do i have|have i)
      people like me (arent|dont|cant|shouldnt), (team|they|everyone) ~1 be better off
      i wouldnt (hire|keep|trust|pick|promote) (me|myself), should @iam doing this
      i @not believe (i can|in myself), (feel|think) [like] i know nothing, second guess (every|my)
      wonder if i should be, too (dumb|stupid) (to|for), (survived|got here|got this job) ~3 luck
      too old (and|for this), @iam no good, who (am|was) i kidding, used to think @iam, @not believe myself
      only got (this|the) (job|role) because, anyone could have done, what if i fail`,
    concepts: {
      introspection: `
        (maybe i|maybe @iam|perhaps i|perhaps @iam|what if i|what if @iam|am i|should i even|will i ever|
          part of me|secretly|convinced|not sure i|not sure @iam|dont think i|dont think @iam|
          starting to think|used to think i|used to be|all i can think|suddenly i|perhaps some)
        (i|keep|start to|^) ~1 (wonder|ask myself|doubt|question|suspect|keep thinking|cant help thinking|
          cant shake)
        feel (like|so|such|small|tiny)
        (i|^) (still|honestly|really|sometimes|often) (think|feel|worry|believe) (i|@iam|ive)
        i think (ive|@iam)`,
      competence: `
        (@able enough|any good|good at|bad at|talent|the brain|the head for|the hands for|the eye|ability|
          competent|incompetent|capable|deserve|belong|qualified|fluke|luck|lucky|suited|built for|made for|
          up to it|up to this|material $|wrong profession|do this job|do this $|stupid|dumb|thick|useless|
          idiot|fraud|failure|fake|insecure|inadequate|mediocre|average|hopeless|talentless|rubbish|
          bluffing|pretending)
        (nothing|anything) (intelligent|useful|original|worth|to offer|to say|to contribute|special)`,
      comparison: `
        (everyone else|the others|everyone here|everyone in|the grads|the intern|the apprentice|the trainee|
          the new guy|the new hire|new starters|my cohort|classmates|other peoples|their portfolios|
          they all|next to them|compared to|compared with)
        my ~2 (next to|beside|against|alongside), (hers|theirs|his) (has|is|are|was|looks), the new ~1
        what (takes|took) me`,
      shortfall: `
        (rehearse|triple check|didnt dare|darent|didnt apply), mine (look|feel|seem)
        @count years (in|and|of this), (takes|took) me (@longDuration|twice)`,
    },
    exceptions: `
      (he|she|they|@role) ~2 (question|doubt) my
      confidence (in|interval) (the|management|him|her|them|this|our|leadership), work cut out
      @not think i can ~5 (in time|on time|by), (he|she|guy|it|they) used to be`,
  },

  'job-insecurity': {
    certain: `
      (layoff|redundancy|downsizing|furlough|retrenchment|retrenched|rif|severance|lay offs|pink slip|
        hiring freeze|chopping block|days are numbered|last in first out)
      lay ~2 off, make ~2 redundant, (job|staff|headcount|workforce) (cut|loss|reduction|insecurity)
      (no|zero|little|poor|lack of|worried about) job (security|stability), get the (sack|axe|boot|chop)
      (on|start) a pip, performance improvement plan
      (@i|@iam|might|could|ill|gonna|going to|about to|about|of) (get|be) [getting|being] (fired|sacked|
        canned|axed|let go)
      (fire|sack) me, (people|staff|others|more|team|half|#|@peer) ~3 (be|get) let go
      let ~1 (@number|people|staff) ~1 go
      [might|could|will|going to|gonna|if i] (lose|fear for|scared for|worry about|cost me) my (job|
        position|livelihood)
      (still have|even have|out of) a job
      my (job|role|position|post|department|team|contract) ~4 (at risk|on the line|eliminated|axed|
        outsourced|offshored|in danger|under review|going away|dissolved|disbanded|terminated|@not safe|
        not exist|be safe)
      (hours|shifts) ~2 (cut|slashed|reduced|dropped|halved)
      (cut|slash|reduce|halve) (my|everyones) (hours|shifts), @not ~1 (renew|extend) ~1 contract
      contract ~4 @not ~3 (renew|extend), probation ~3 (extend|fail), (extend|fail) ~1 probation
      @workplace ~3 (go under|go bust|go bankrupt|closing down|shutting down|folding|out of money|
        out of cash|for good|in administration|might close|may close|be sold|for sale)
      (fear|afraid|scared|worried|terrified) ~4 (fired|sacked|let go|terminated|losing my job|unemployed)
      (was|been|being|get) (fired|sacked|terminated|let go|dismissed) (from|today|for|after|without|
        yesterday|last|this|$)
      (fire|sack) (people|employees|staff|you|anyone)
      (given|handed|got|served) my (notice|p45|cards|marching orders)
      (reapply|re apply|interview|apply|compete) for my own (job|role|post)`,
    likely: `
      (@iam|ill be|i might be|am i|whos|i could be|=were) next, on thin ice, writing ~1 on the wall
      final [written] warning, (consultation|at risk) (period|process|letter|pool|meeting)
      (months|weeks) of (runway|cash), (miss|@cant make|@not make) payroll
      replace ~2 (by|with) (ai|a bot|robots|machines|contractors|software)
      (software|tool|ai|bot|machine|robot) [can] do ~4 (what i do|my job)
      (closing|shutting|axing|selling|scrapping|dropping) [down] (=our|@number) ~1 (@workplace|team|line|
        route)
      (if|whether) (my|the) @workplace (shut|close|survive|stay open)
      my @workplace ~4 (closure|at risk|under review|be closing|be shutting)
      (rumour|talk|round|more|announce) [of|about] (cuts|restructure|closure)
      (closing down|selling up|nothing lined up|surplus to|no more shifts|role overlap)
      @number of us ~4 @number (job|post|role|position|spot|place)
      only (keep|need) (@number|half) of (us|the)
      (my name|my role|my job|@iam) ~1 @not (on|in) the ~3 (structure|chart|budget|rota|schedule|roster)
      (rota|schedule|roster|chart) ~5 without my name, keep me on (after|past|or|when|$)
      no longer (needed|required), (may|might) not (have a job|be here|need me|be needed|be open)
      (role|post|job|position) (will|may|might|could|to|be going to|have to) (go $|go and|be cut|be lost|
        disappear|be axed)
      (jobs|posts|roles) (going|at risk), (have|want|manage|force|push) me out
      down to @number (shift|day|hour) a week
      (train|document|hand over) ~6 (my replacement|offshore|to do my job)
      (walked|escorted|left) [out] with a [cardboard] box
      (may|might|will|could) have to (shut|close|sell|fold)
      (weve been|we got|=were being|company be|company got|company have been) (bought|acquired|sold|
        taken over)
      in the (redundancy pool|firing line)
      @not need (two|both|as many|so many) ~1 (@occupation|of me|people|staff), (be|get) let go
      (consulting|consultation|vote|talks|proposal|plans) (on|about|to) (close|shut|cut|merge)
      (team|department|staff|people|who) (got|be|have been) (=cut $|cut last|cut today|axed|sacked|fired|
        canned)
      my (role|job|post|position) [be] being (reviewed|looked at|phased out|deleted|cut|merged)
      @not pass [my] probation, (temp|my|fixed term|agency) contract (end|run out|expire|be up)
      (cut|shed|slash|axe) ~1 (jobs|staff|posts|roles|positions), let @number ~4 go
      my ~1 @not (on|in) the ~2 (org chart|structure), (say|told|text) ~2 (not to|dont) come in
      of us be (under review|at risk), document (all|everything) i do, (on|a) pip, get rid of me
      (paycheck|wages) bounce, (or else|face) termination, (file|apply) for unemployment
      on [the] bench (since|for), about to be out of a job, (zero|no) shifts (on|next|this)
      (am i fired|@not kept on|day pip), one (job|post|role) ~1 between, contract ~1 go to another
      what happens to me, (grant|funding|contract) ~5 @not (renewed|extended)
      end my (trial|probation|contract), ai (might|will|could) (replace|take) (me|my job)`,
    concepts: {
      threat: `
        (restructure|reorg|reorganisation|reorganization|headcount|outsource|offshoring|bankrupt|insolvent|
          liquidation|administrators|receivers|merger|merging|takeover|acquisition|acquired|buyout|
          efficiencies|streamlining|closure|=consultants|org chart|relocating|=cuts|cutbacks|deficit|
          =consultation|sold the|winding down|measuring up|probation|zero hours|on the bench|renewal|an ai|
          the ai|ai tool|ai will|with ai|by ai|trialling ai|chatgpt|chatbot|robot|self checkout|kiosk|
          automation|automate|machine translation|probationary|pulling out|separation)
        (contract|funding|grant|visa|cover|lease|placement|season|money|budget|runway|fellowship) ~4 (end|
          run out|expire|be up|pulled|cut|finish|stop|lapse|gone|withdrawn|slashed|fell through)
        lose ~2 (biggest|main|largest|only|anchor|major|the|its|our) ~1 (client|account|customer|contract|
          tender|funder|retainer|franchise|funding)
        (pay|wages|salary|paycheck|payroll) ~2 (late|bounced|delayed|short)
        (orders|work|bookings|shifts|sales|enrolment|enrollment|numbers|takings|revenue|hours|
          commissions) ~2 (dry up|down|dropped|tanked|falling|fallen|halved|thin)
        (close|shut|drop|cut|axe|scrap|lose|merge|mothball) (one|two|three|a|another|#|our|the night|
          the second|half the) ~1 (class|branch|store|site|line|shift|ward|office|team|post|role|route|
          depot|plant|department|programme|program)
        only (keep|need) (one|two|#|half), (escorted|walked) out, (empty|cleared) desks
        (invite|meeting|call) ~3 =hr, =hr ~5 no agenda, restructure`,
      stake: `
        (mortgage|rent|savings|bills|job hunting|job ads|indeed|cv|resume|linkedin|unemployed|dole|plan b|
          who stays|one of us|newest|last in|temps|@iam agency|@iam a temp|what happens to|how this goes|
          can all count|do the math|can guess|ominous|what then|after that $|need me|what i do|by christmas|
          between the lines|uh oh|anything for me|no agenda)
        my (job|role|post|position|future|days|turn|name)
        (no|any) (word|news|mention|promises|guarantee|talk) (on|of|about|yet|$)
        @nobody ~2 (say|tell|mention|confirm)`,
    },
    exceptions: '(data|server|network|power|add|build) ~1 redundancy, lay off the',
  },

  exhaustion: {
    certain: `
      (=exhausted|exhausting|exhaustion|knackered|burnout|fatigued|frazzled|weary|🪫), burn out
      (worn|wiped|tapped|wrung|tired|hollowed) out, (wear|wipe|grind) me (out|down), (drain|exhaust) me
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
      (everything|whole body|every muscle|every bone) (hurt|ache), could sleep for
      barely (standing|awake|functioning|upright), take (it all|everything|it) out of me
      (suck|drain) the life, (hollow|wring|wrung|wipe|burn|tire|knock) me out
      (@iam|feel like) a ~1 (husk|shell|wreck|corpse|zombie|dishcloth|dishrag|rag|puddle)
      (bushed|on my last legs|half dead|walking dead|out of spoons|burning the candle|😴|🥱)
      wear [me] [right] (through|thin|to the bone), (@very|@iam) =spent (i|that|and|the|today|after)`,
    likely: `
      (tired|drained|draining|tiring|fatigue|shattered)
      (legs|feet|body|arms|back) ~2 (jelly|lead|dead|give out|give up|wrecked|destroyed|done $)
      (break|wreck|destroy|flatten) (my body|me), hit by a (truck|bus|train)
      (tank|battery|energy) ~2 (empty|flat|zero|gone|at #)
      @cant (move $|function|stand up|get off the|get up|stand $|walk $|speak $)
      @cant (form|string) ~1 (sentences|words)
      (shift|day|week|job|work|today|term|season|place) ~1 take (everything|it all|all i|its toll|a toll)
      (too|no strength|@not have the energy) ~1 to (cook|eat|shower|speak|talk|move|undress|chew|think|cry|
        stand)
      @iam [so] =done $, (got|have|theres) nothing left, (nothing|none) in the tank
      every (part|inch|bit) of me, eat me alive, barely (a person|human|alive|conscious)
      (nod off|fall asleep|doze off|pass out|asleep) (standing|sitting|upright|at my desk|at the wheel|mid|
        on my feet|at the lights|holding|with my|in my|over)
      (fall asleep|nod off|doze off) (in|on) the (staff|car|van|cab|break|toilet|loo|office|bath|floor|bus)
      (run|live|survive) on (coffee|caffeine|red bull|energy drinks|adrenaline|nothing)
      sleep in my (clothes|uniform|boots|scrubs)
      (crawl|haul myself|drag myself) (up the stairs|into bed|home|to bed|through|to the car)
      (work|run) myself (ragged|into the ground)
      (lie|lay|sit) on the ~1 (floor|carpet|stairs) ~3 (coat|shoes|boots|uniform)
      (low energy|depleted|with nothing left|dead behind the eyes), (wear|grind) me (to|into)
      (so|too) (fried|wiped), cream crackered, @not have [the] (strength|energy) to
      (peopled out|no battery), no ~1 left in me, keys in the fridge`,
    concepts: {
      symptom: `
        (fall asleep|nod off|pass out|doze off|collapse|asleep|face down|flop|slump|drag myself|dragging|
          crawl|stagger|limp|autopilot|hollow|numb|husk|brain fog|foggy|fog|yawn|bleary|dizzy|delirious|
          aching|achy|=spent $|=beat $|sleepy|drowsy)
        stare (at|into) ~1 (wall|ceiling|space|nothing|screen|cells|void)
        (sit|lie|lay) (in|on) the ~1 (car|floor|driveway|stairs|shower|dark|van|carpet)
        sleep [for] (10|11|12|13|14|ten|eleven|twelve|thirteen|fourteen) hour
        @cant (speak|talk|move|lift|stand|walk|think|face|form|climb|feel|get up|manage a)
        (cereal|toast|crisps|crackers) for (dinner|tea), (no|out of) words`,
      exertion: `
        (@number|@nth) ~1 (night|double|shift|day|week|close|earlies) (in a row|straight|running|
          on the trot|back to back|without|of #|on $)
        (#|ten|eleven|twelve|thirteen|fourteen) (hour|h) (shift|day|on|of|standing|driving|straight)
        on my feet
        (after|since|from|post|off) [the|my|a|that|this|another|todays] ~1 (shift|work|nights|double|
          service|week|close|on call|harvest|clinic|round|rush)
        (busy|peak|tax|audit|wedding|exam) season, ## k steps, (day|night|week) @number of, ## steps`,
      aftermath: `
        (in my|with my|still in) [work] (uniform|clothes|scrubs|boots|shoes|coat|whites|hi vis|lanyard|
          apron|overalls)
        (shoes|boots|coat|lanyard) [still] on
        (driveway|red light|missed my stop|at my desk|on the bus|on the train|standing up|fork in)
        (get|come) (home|in|through the door), woke up`,
    },
    exceptions: `
      (tired|weary) of, sick and tired, =exhausted (all|every|the|my|their)
      (drained|shattered|wiped|fried|cooked|wrecked) (the|a|my|all|down|some|#|rice|chicken|eggs|dinner|
        lunch)
      (phone|laptop|car|van|scanner|forklift) battery
      (@system|bulb|motor|fuse|tyre|tire|belt|brake|bearing|boots|shoes|glass|screen|budget|stock|pool|
        blade|window|pump|supply|phone) ~2 (burn out|worn out|worn down|drained|shattered|=exhausted|
        wiped out|tired)
      (he|she|they|@client|kids|students) (be|look|seem) ~1 (tired|=exhausted|drained|burnt out)
      (tired|=exhausted|knackered|shattered|wiped out|worn out|drained) ~1 (from|after) ~3 @leisure
      (tired|=exhausted|drained|burnt out) (he|she) be
      (noise|noisy|beeping|alarm|drilling) ... think straight`,
  },
};
