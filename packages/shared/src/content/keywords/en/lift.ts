import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `
      (praise|thank|compliment|congratulate|commend|applaud|nominate|promote|reward|credit) me
      (praise|compliment|commend) (my|how i|the way i), sing my praises, shout me out
      (appreciate|acknowledge|recognise|highlight|admire|rave about|=loved|=liked|showcase) my ~2 (@task|
        @contribution|design|lesson|handling|performance|analysis|writing|teaching)
      (@i|@iam|feel|be|get) [get|be|feel] [@very] (praised|thanked|complimented|congratulated|commended|
        promoted|recognised|nominated|rewarded|awarded|appreciated|valued|acknowledged) (for|by|to|in|at|on|
        as|with|today|and|$)
      (@i|me|@iam) (get|receive|earn|win|given|land|awarded|offered) (a|the|my|some) ~2 (shoutout|shout out|
        promotion|raise|pay rise|payrise|pay bump|bonus|award|compliment|commendation|nomination|ovation|
        round of applause|pat on the back|thank you)
      (get|receive|give me) ~2 (praise|kudos|recognition|compliment|props|appreciation)
      give me ~2 (raise|bonus|credit|shoutout|shout out|award|promotion)
      (i|finally|actually) get [the|full|some] credit
      (raise|promotion|pay rise) ~2 (come through|approved|confirmed|official)
      (shoutout|shout out|kudos|praise|compliment|thank you|thanks) from
      thank you (card|note|email|letter|message|gift), (spot|merit|performance) (bonus|award|raise)
      (employee|teacher|nurse|driver|rep|agent|star|seller) of the (month|year|week|quarter)
      (exceeds|exceeded) expectations, (mention|name|ask for|request) me (by name|specifically|personally)
      top performer
      (say|tell me|call me|call it|call my|told|write|email|message|text|note|card) ~7 @praise
      (use|hold up|share|show) my ~4 as ~2 (example|model|template|standard)
      (hard work|effort|contribution|good work|my work) [be|get|have been] [@very] (recognised|rewarded|
        appreciated|noticed|valued|acknowledged|praised)
      (nice|good|lovely|great) to (be|feel) (noticed|seen|appreciated|valued|thanked|recognised|trusted)
      @boss (appreciate|recognise|value) (what you do|what i do|me|my work|hard work|employees|your work)`,
    likely: `
      (glowing|great|positive|lovely|excellent|amazing|rave|five star|5 star|stellar|outstanding|good|nice|
        kind) ~1 (feedback|review|appraisal|evaluation|rating|testimonial|words)
      feel [@very] seen, (big|huge|generous|massive|#) [dollar|%] tip, put me (forward|up) for, recommend me
      (@boss|@client) ~3 (impressed|thrilled|delighted|raved|loved it|loved the|over the moon|blown away|
        so pleased|happy with|so grateful)
      (@role|student|family|pupil) ~6 (say thank|to thank|as a thank)
      pass on @their (thanks|compliments|praise)
      (@i|@iam|got|been|they|theyve|being) =made [me|up to] (sous|head|chief|team lead|shift lead|lead|
        deputy|foreman|partner|principal|director|manager|supervisor|senior|permanent)
      (read|call|mention) [out] my name, my name (be read|be called|came up|on the board|up on)
      (senior|lead|new) ~4 title, (asked|asks) for me (by|again|specifically|$)
      (@client|regulars) (ask for|request|only want) me
      (you|youre|@iam) [be] the (only|first|best|reason|kindest) ~2 (who|that|she|he|they|hes|to ever|$)
      (couldnt|could not|cant) (have done|do|manage|run) ~3 without (me|you)
      (pay|salary|rate) ~2 (bumped|going up|went up|raised)
      (everyone|room|floor|team) ~2 (clapped|cheered|applauded), call (it|my|me|that) ~2 the best
      (say|tell me) (id|ive|i) (earned|deserve) it
      (picked|chosen|voted|named|featured|selected|shortlisted) ~4 of the (week|month|year)
      singled out for (praise|thanks|a mention), @nobody ~3 (as well as|better than) (i|me|you)
      (wrote|sent|left|gave|made|drew) me a (lovely|kind|sweet|nice|handwritten|personal|beautiful) (note|
        card|letter|message|email)
      (@boss|@client|family) (sent|gave|brought|left|bought) me ~2 (champagne|flowers|chocolates|hamper|
        bottle|wine|voucher)
      (surprise|got a|given a) (gift card|voucher|hamper|bonus)
      (@iam|youre looking at) the new (@boss|sous|senior), @not (let|want|see|trust) anyone else
      =said ~3 (thanks to|all down to) (me|you)`,
    concepts: {
      praise: `
        (best|favourite|perfect|excellent|brilliant|spotless|beautiful|gorgeous|stunning|amazing|wonderful|
          fantastic|superb|outstanding|exceptional|exemplary|flawless|immaculate|impressive|textbook|genius|
          magic|magician|wizard|angel|hero|star|legend|gem|treasure|gifted|talented|gentle|professional|
          reliable|clearest|neatest|finest|gold standard|👏|thank|grateful|impressed|appreciate|proud|=loved|
          =loves|adored|delighted|thrilled|pleased|congrats|congratulations|bravo|kudos|thatll do|
          keep it up|changed @their life|saved @their life|never felt so|never looked|a gift|like me $|
          a model|an example|a masterclass|a delight|tidy|neat|nice work|good work)
        @praise, (five|5|10) (star|out of)`,
      message: `
        (=said|says|told me|told them|told the|told my|tells|telling|wrote|written|emailed|messaged|texted|
          dmd|dm|posted|commented|announced|mentioned|replied|whispered|called me|called it|called my|
          rang to|called to|came back to|stopped me|to say|to tell me)
        (note|card|letter|email|message|review|feedback|survey|comment|post it|voicemail|drawing) (from|
          saying|said|back|on my|in my|that|$)
        (sent|left|got) [me] a ~1 (note|card|letter|message|review|email)`,
      ownWork: '(my|mine|me|@iam|id|ive|you|your|youre), (the way|how) i',
      reward: `
        (award|nomination|nominated|shortlisted|trophy|plaque|medal|bonus|a raise|promotion|gift card|kudos|
          shoutout|commendation|leaderboard|clapped|applause|applauded|cheered|toasted|ovation)`,
      gesture: `
        shake my hand, (hug|high fived|fist bumped|tipped|toasted|singled out|name checked|namechecked) me
        (left|sent|gave|brought|made|baked|drew|bought|handed|dropped off|knitted|slipped) [me|in] ~3 (card|
          flowers|chocolates|hamper|bottle|gift|present|tenner|twenty|voucher)
        (named|mentioned|credited|tagged|quoted) me
        (whole|everyone|room|floor|team) ~2 (clapped|cheered|applauded)`,
    },
    exceptions: `
      (i|we|^) (praised|thanked|complimented|congratulated|nominated) (him|her|them|the|my|@name)
      (i|^) (say|tell|write|email|give|send|leave) (him|her|them|@name|@peer|the|a|my|some) ~6 (@praise|
        thank you|feedback|review)
      (run|launch|plan|sales|store) ~1 promotion, (thanks|grateful) (to|for) ~2 (@role|@name)
      (do|try) (my|their|your) best
      (best|perfect|brilliant|wonderful|fantastic) (part|bit|thing|way|friend|timing|weather|practice)
      thanks (to|for nothing)
      (birthday|leaving|retirement|christmas) (card|gift|present|cake|bonus|voucher)
      (passed over|turned down|overlooked|rejected|apply|ask|hoping|up|going|case|way) ~1 for ~1 (promotion|
        raise|pay rise|bonus|award)
      example of (what|how) not, (@boss|@occupation|@name|he|she) (got|gets|took) the ~4
      the only ~2 who (turned|showed|came|stayed|knows|can|didnt|wasnt|does|cleans|works)
      (@name|@peer|he|she) (got|won|be|has been) ~2 (employee of the|promoted|nominated|award|bonus)
      told (him|her) (he|she) ~3 @praise, @other got the thank you
      (award|bonus|of the month|of the year) [be] (=went|given|goes) to
      (shoutout|shout out|kudos) to (my|the)`,
  },

  progress: {
    certain: `
      @i (shipped|launched|deployed|merged|solved|resolved|debugged|nailed|smashed it|crushed it|finalised|
        finalized|reconciled|automated|cracked it)
      breakthrough, ^ progress $, get somewhere, (make|put) a ~1 dent in
      (make|real|good|great|solid|some|steady|big|huge|actual|decent) ~1 (progress|headway|strides)
      @i @finished ~4 (@task|@unit|job|issue|problem|queue|inbox|list|chapter|article|install|design|module|
        books|leak|fault|=work)
      (@task|job|order|install|app|website|chapter|phase|design) [be|have been] [fully] (@finished|done|
        complete|shipped|merged|approved|solved|accepted|out the door|in the bag)
      (=went|=were|we are|its|now) live
      (hit|=met|beat|smashed|exceeded|reached|crushed|surpassed|made|achieved|topped) ~3 (target|quota|kpi|
        milestone|my number|sales goal)
      (target|quota|milestone) (hit|=met|smashed|reached)
      (closed|landed|won|signed|secured|bagged|sealed|clinched) ~4 (deal|contract|account|client|sale|
        tender|bid|pitch|renewal|grant|case)
      (made|got) ~2 sale, (tick|cross|check) ~3 off ~2 list, inbox zero, ahead of (schedule|plan|target)
      (productive|fruitful) (day|morning|afternoon|week|shift|session), (@very|be|feel) productive
      (tests|build|ci|pipeline) ~2 (pass|green), passed ~2 (inspection|audit|qa|certification)
      (found|traced|tracked down|isolated|squashed|killed) (the|that) ~1 (bug|cause|fault|leak|problem|
        issue|discrepancy)
      get (a lot|lots|loads|so much|everything|it all|tons) done, (@task|app|website) be live`,
    likely: `
      finally ~3 (@finished|fix|solve|ship|done|=works|working|=worked|pass|tie|reconcile|land|sign|launch|
        live|figure|approved|green|moving|running|compile|match|found the|sent|sold|off my)
      @i (finished|completed|fixed|submitted|cleared|published|repaired|achieved|accomplished|figured out|
        figured it out|wrapped up|released)
      =got ~5 (done|finished|=working|sorted|fixed|signed|approved|running|right at last|out the door|
        off my plate)
      managed to (finish|fix|get|close|clear|solve|complete|land|sell|cut|find), (back|right|be) on track
      (it|fix|idea|plan) =worked, (halfway|nearly|almost|two thirds) (done|there|finished)
      (@task|lesson|install|inspection) =went [@very] (well|great|smoothly|perfectly)
      (pay off|without a hitch|all caught up|done and dusted|up and running|come together|take shape|
        pull it off|ticked off|crossed off|on a roll|turn a corner|break the back of|chip away|
        light at the end|in the bag)
      (big|small|little|huge) win, (big|real|huge|small|another|good) step forward
      only @count (to go|left|more)
      (first try $|first go $|no snags|clean audit|to the penny|to the cent|personal best|new record|
        case closed|job done|mission accomplished)
      (zero|no) (defects|findings|downtime), (day|week) to spare, # % (of|to) (quota|target)
      (offer|bid|proposal|paper|grant|quote|application|pitch|permit|plan|budget|claim|appeal|scope) [be|
        got|have been] (accepted|approved|funded|granted|won|=signed|came through|went through)
      (they|client|customer|board|buyer|council|publisher) (said yes|=signed|went for it|renewed)
      (over|across) the [finish] line, (move|inch) (forward|along) $, get there $
      (can|could) see the (end|finish line), ^ (done|sold|shipped|fixed|solved) $ [@glad]
      the ~2 be (=finished|=done|complete|=fixed|=solved) $
      (@task|event|opening|show) be a ~1 (success|hit), (class|every child|theyve|they all) (got it|passed)
      (conference|shoot|event|audit|project|job|harvest) (wrapped|delivered|=done) $, all @dozens *s *ed
      @number ~1 *s (=done|=finished|=closed|=shipped|=fixed), (under|below|down to) @number ~2 at last
      (*ed|done|works|working) at last, (hit|reached|=met) my ~1 goal, =got the ~2 *ing again
      only the ~2 left, down to zero, finally got ~4 *ed, found the (rattle|noise|culprit|error)
      @number (hour|day) down to, finally ~1 (=balances|balanced)`,
    concepts: {
      completion: `
        (@finished|done|complete|solved|resolved|signed|written|installed|fitted|built|rebuilt|framed|wired|
          tiled|painted|plastered|laid|harvested|planted|baled|catalogued|migrated|processed|graded|
          marked #|balanced|reconciled|passed|accepted|approved|sold|merged|deployed|shipped|launched|
          released|labelled|organised|archived|translated|edited|repaired|restored|mended|commissioned|
          settled|placed|landed|nailed|emptied|tackled|squashed|ticked|wrapped up|topped out|went out|
          off my desk|figured out|worked out|it =works|=works $|=works now|it =runs|purring|purrs|
          watertight|=balances|=reconciles|=compiles|=passes|=holds|fired up|is in $|is on $|are in $|
          are up $|back online|=green)`,
      deliverable: `
        (@task|last of the|the last|the final|all ##|all @many|every single|stockroom|storeroom|archive|
          roof|wall|floor|slab|frame|kitchen|bathroom|extension|staircase|rewire|first fix|second fix|
          engine|gearbox|boiler|machine|fault|leak|rattle|issue|problem|query|suite|test|pipeline|module|
          app|design|logo|illustration|manuscript|thesis|experiment|assay|ledger|books|balance|sale|deal|
          field|harvest|menu|display|curriculum|queue|inbox|list|pile|phase|milestone)`,
      relief: `
        (at last|got it $|did it $|weight off|about time|in the end|eventually|on time|ahead of|first time)
        @glad, after (@longDuration|months|years|@many tries|@many attempts|@many goes)
        (been|ive been) ~4 (for|since) (@longDuration|months|years|january|march|september|spring|summer|
          christmas|last)
        =early`,
      improvement: `
        (cut|get|bring|reduce|shave|down|drop|go|up|rise|rose|jump|fall) ~4 from @number ~2 to
        # ~1 (down to|to go)
        (first steps|for the first time|first full|first proper|first sale|unaided|unassisted)
        (cut|get|bring|reduce|shave|down|drop|go|up|rise|rose|jump|fall) ~4 from @number ~2 to`,
    },
    exceptions: `
      (done|completed|wrapped up|got through|finish) [my|the|a|for the|with|another] (=work $|work at|
        work early|work and|work late|shift|day|week|early|late|at|lunch|dinner|coffee|eating|watching|
        reading|book|series)
      finally ~1 (friday|home|weekend), get (nothing|zero|none|little|no|barely|hardly) ~3 (done|finished)
      (be|@iam|so) done with, @finished (nothing|none|zero), (only|half) ~2 (done|finished|written)
      closed the (shop|store|laptop|door|bar|till), (need|want|expect) ~3 (done|finished), well done
      passed (over|away|out)
      (@other|they|@client) ~1 (@finished|signed|sold|won|passed|marked|built|placed|landed|edited|labelled)
      (be|get|to be|must be|have it|want it|needs) (done|finished|submitted|signed|approved|filed|written|
        marked) (by|before|until)
      (half|nearly|barely|badly|only|until|unless|once|before) ~2 (done|built|written|finished|signed|
        approved|marked|fixed)
      (@finished|shipped|merged|deployed|installed|fitted|sold|labelled|painted|marked|signed|
        approved) ~4 wrong
      fixed term, (store|shop|road|kitchen|office|school|canteen|site|branch) [be] closed, sold out
      to (complete|finish|fix|solve), how the ~2 =works, (after|before) (id|i had|wed) ~1
      (need|want) ~3 (fixed|sorted|signed|printed|moved)
      (finished|done|left|out) (on time|early|at #) (for|today|again|$|and)
      (after|when|once|until) (ive|i|weve|we) finished, being *ed
      handed in my (notice|resignation|badge|keys), figured out (how|why|what)
      (back|feet|legs|day|shift|week) be =done, cleared (my throat|the table|up), @finished ~3 late
      trick in the bag`,
  },

  support: {
    certain: `
      (have|=got) my back, back me (up|in|on|when|against|$), (stand|stick|speak) up for me, go to bat for
      (vouch|fight|advocate|cover|fill in|step in|push back) for me, in my corner, bail me out
      save my (skin|bacon|ass|butt|neck), under @their wing, (mentor|coach|defend|unblock) me
      (walk|talk|guide|coach) me through, show me the ropes
      (cover|=took|take over|pick up|swap) ~3 my ~1 (shift|@unit|section|route|duty|on call|load|workload|
        rounds)
      (swap|trade|switch) ~2 with me, take ~4 off my (plate|hands|shoulders)
      (supportive|helpful|understanding|caring|encouraging) (@boss|@peer|team|mentor|staff|environment)
      (@other|everyone) be [@very] (supportive|helpful|understanding|=patient|a lifesaver|a godsend|a rock|
        an angel|kind about|great about)
      (feel|@iam) [@very|well] (supported|backed|listened to|looked after)
      @other ~2 (=helped|helps|helping) me
      (@boss|@peer|people|staff|everyone) ~3 (willing|happy|ready|there|quick) to help
      (great|good|lots of|plenty of|amazing|excellent|strong) (support|mentorship|mentoring|guidance) (from|
        $|and)
      help (each other|one another), (good|great|amazing|wonderful|excellent) mentor`,
    likely: `
      (help|support|guide|reassure|encourage|comfort|rescue|assist|advise|protect|shield) me
      be there for me, (take|on) my side, show me (how|where|what|a|her|his|the|around), (talk|calm) me down
      (give|lend) [me] a hand, rally (round|around), check (in on|on|in with) me
      (sit|stay|pair) [down|in|late|back|behind|up] (with|beside) me, listen to me, hear me out, pep talk
      let me (vent|rant|cry|talk|offload), (stay|come|jump|step|offer|rush|stop) ~4 (to help|and helped)
      (jumped|pitched|stepped|mucked) in
      (get|receive|give me|had) ~2 (advice|help|support|guidance|backup|pointers)
      with (help|support|a hand) from, with ~2 help $
      (grateful|thankful|thanks|thank god|thank goodness) (for|to) ~2 (@other|help|support)
      (couldnt|wouldnt|could not|never) have ~4 (without|if ~3 hadnt)
      ask (if|how) @iam (okay|alright|doing|coping|holding)
      tell me (to go home|to take the|to take my time|to rest|not to worry|it wasnt my fault)
      explain ~4 (to me|patiently)
      @other ~2 (=helped|=listened $|=listened and|=listened while|reassured|=covered|offered to|took over|
        picked it up)
      go (through|over) ~3 with me, @other ~6 took the (flak|blame|heat|hit)
      ^ ~2 @pastVerb ~6 for me (so|while|without|when|because|and|today)
      (see|notice|clock|spot) (my face|me struggling|me drowning|me flagging|the state of me)
      (notice|see|could tell) @iam (struggling|drowning|shaking|crying|upset|flagging|behind|stuck)
      without (me asking|being asked|me having to ask)
      (took|did) (half|some|@number|part|a few|the rest|the last) of (my|mine)
      talk me (off the ledge|out of quitting), (a|@their) shoulder to
      (took pity|got you covered|weve got you|family first)
      (drove|came|stayed|swapped|waited|covered|took|moved|changed|redid|
        rearranged) ~5 so [that] i (wouldnt|didnt|could|can|wasnt)
      tell (the ~1|him|her|them) ~3 (@not|cant|@nobody) [to] (speak|talk) to, stick (by|with) me
      stand (by|behind) me (when|on|over|through|$)
      @other ~2 (did|covered|took|ran|finished|handled|watched|moved|cleared) my ~6 [$] (because|so i|
        while i|when i|no questions)
      (took|lifted) ~3 off (my desk|my list|my pile), pulled up a (stool|chair)
      (what do you need|what can i take|how can i help), @other ~1 (lent|loaned) me
      @other (sorted|handled|dealt with|fielded|fixed|chased|took) ~3 for me, talk ~3 (through|over) with
      (chat|talk|coffee|call|walk|lunch|cry|vent) with ~1 @other ... (feel better|helped|feel lighter|
        calmer|less alone)
      (@other|everyone) be [@very] (kind|lovely|sweet|gentle|great|amazing|brilliant) (after|when|about|
        to me|with me)
      vent to ~2 @other, weve got your
      sent me (home|out|on break|for a break) ~3 to (breathe|rest|calm|recover|sleep), @other ~1 save me
      ask what would help, @other ~8 so i didnt have to, with me in @their own time, drop @their own
      took my turn, ask for (backup|help) and got it, @other ~8 made me [a] (tea|coffee|cup of) ~1 and`,
    concepts: {
      assistance: `
        (came over|came straight over|turned up with|jumped on|hopped on|got on a call|brought me|
          made me tea|offered|volunteered|took me for|took over|took it from|stepped in|chipped in|
          intervened|backed me|paired|split the|split my|=helped|=helping|advice|=listened $|=listened and|
          reassured|checked in|drove in|drove over|picked it up)
        so [that] i (could|didnt have to|wouldnt have to|got|wasnt), (take|make|find) [the] time to
        give (me|up) ~2 (hour|afternoon|morning|time|lunch|break|evening|notes|template|lift)
        @pastVerb ~6 (for|with|beside|alongside|next to) me
        (move|rearrange|adjust|lighten|reshuffle|reassign|cover|finish|take|grab|watch|do|check|
          proofread) ~1 my (shifts|hours|schedule|rota|tables|patients|class|calls|meds|obs|notes|drops|
          stops|rooms|till|section|bay|break|duty|list|draft|close)
        (said|says|told me) ~1 (go get|go home|go and|take the|dont worry|not to worry|it happens|
          it wasnt my fault|breathe)
        let me (practise|practice|borrow|shadow|use)`,
      gratitude: `
        (kindly|patiently|kindness|so kind|bless|angel|legend|lifesaver|godsend|saint|hero|gem|diamond|star|
          owe her|good people|good one|grateful|thankful|meant a lot|needed that|less alone|felt better|
          no questions|didnt have to $|❤|🙏|🥹)
        love (that|this|my|her|him|them) (man|woman|girl|guy|team|crew|lot|$)`,
      need: `
        (struggling|drowning|stuck|behind|crying|cried|tears|migraine|hospital|funeral|panic|panicking|
          wobble|meltdown|overwhelmed|swamped|shaken|shaking|upset|bad day|in the weeds|my face|nervous)`,
    },
    exceptions: `
      (i|^|we) (jumped|pitched|stepped|mucked|stayed|offered|volunteered|came|helped|listened|took|
        explained|cover|pick up|swap|make)
      (ask|beg) ~4 to (help|cover|show|walk|support), (keep|constantly) check ~2 me
      (coffee|music|walk|app|caffeine|tea|list|it|this|that|which|nap|sleep|exercise|podcast|video|
        checklist|god|headphones) (help|save|show)
      =listened to (a|one|my call|the|music|some|podcasts), (i|^|we) @pastVerb ~5 (for|with) me
      (leave|waiting|waited|asked|asking|came|looking|looked|went|meant|worked|works|enough|much|hard|easy|
        good|bad|new|first|clicked|made it worse) ~4 for me
      (argued|angry|short|cross|annoyed|upset|furious|disagreed|fought|flirted|funny|shirty|snippy|rude|mad|
        pleased|happy|impressed|word|problem|issue|stuck|it|off|lunch|chatted|shared) with me
      @client ~3 (offered|brought me|bought me|came back|came over|came down|came out)
      (=helped|=helping) (a|the|him|her|them|my|@name|out|with the)`,
  },

  learning: {
    certain: `
      (=learned|=learning|learnt) (how|to|a lot|lots|loads|so much|something|a ton|tons|more|new|a new|
        the hard way|the basics|the ropes|from|why|a few|some|heaps|my lesson|a bit)
      lesson learned, ^ =til, learning (curve|experience), note to (self|future me)
      (big|hard|valuable|important|useful|expensive|painful|key|main) (lesson|takeaway)
      ^ [todays] (lesson|takeaway) ($|from|of the|for)
      get (the hang|the knack|to grips|a feel for|my head around|my head round), wrap my head around
      teach (me|myself), pick up ~4 @skill
      (new|neat|handy|useful|nifty|clever|cool) (skill|technique|trick|shortcut)
      (discover|found|show me|steal) ~3 (technique|trick|shortcut|better way|faster way|quicker way|
        easier way)
      show me how
      (finally|now|start to|begin to) [i] (understand|get how|get why|get what|grasp|know how|know why|
        know to|see why|make sense)
      make ~2 sense now, penny dropped, (lightbulb|light bulb|aha) moment
      (never knew|didnt know|had no idea|who knew|found out|turns out|discovered) [that] (you can|you could|
        how to)
      (figured|worked) out how, (lot|much|opportunity|place) to learn
      learn (a lot|new things|new skills|something new|so much|loads)
      (great|good|lots of|many|plenty of) learning
      (start|begin|finally) to (stick|click|sink in|make sense), what (@iam|i) take (from|away)
      (my|the) takeaway (is|was|from), level up, gain ~3 (experience|knowledge|skills|insight)
      (develop|build|improve|sharpen|grow) (new|my|your) ~1 skills, (good|great|excellent|thorough) training`,
    likely: `
      (@i|@iam|still|been) (=learned|=learning|learnt), get (better|faster|quicker|less bad|good) at
      get more (comfortable|confident) with, (it|something|finally|just|all|suddenly) =clicked
      =clicked (today|for me|at last), now i (know|get|see), so thats (what|how|why)
      (eye opening|eye opener|read up on|new to me|muscle memory|second nature|in my toolbox|in my toolkit|
        file that away|crash course)
      (practised|practiced|practising|practicing|shadowed|shadowing|upskill|mastered|studied)
      first (go|attempt|try|crack|stab) at
      first time (using|running|doing|driving|operating|leading|on the)
      (come|walk) away (with|from|knowing), next time (ill|i will|i know|check|ask)
      (note|reminder|memo) for next time, (wont|not) [be] make that mistake
      (^|i) (can|get how|get why|know how|know why|see why|understand) ~7 (now|at last) $
      (can now|now able to|know now|now know|i can finally|i can see now)
      (now i can|i can actually) (read|do|use|write|tell|run|make|see|follow|feel|hear|spot)
      (never|didnt) (understand|knew|realised|got) (how|why|what|that) ... until
      (keeping|stealing|remembering|borrowing|nicking) (that|this)
      (did|took|attended|started|finished|completed|went to|went on|passed) (a|the|my) ~3 (course|
        masterclass|certification|training|tutorial)
      the (trick|secret|key|knack|lesson) be (to|in|the|not), its all (in|about) the ~2 $
      let me (practise|practice|have a go), (worked|figured) out (why|~3 at last|~3 finally)
      turns out (you|youre meant|youre supposed|the trick|theres a)
      picked up (a|some|a few|a bit of) ~3 (way|from)
      lesson (of the day|of the week|for today|one $|number)
      (good|great|solid|useful|brilliant|excellent|interesting) (workshop|course|webinar|seminar|tutorial|
        masterclass|talk|session) (on|about)
      (certified|qualified|licensed|trained) on the, pick up how
      (attended|went to) a ~3 (seminar|workshop|webinar), (crystal clear|much clearer) (to me|now)
      ^ trick be, ^ so you ~4 (before|first|after)
      (training|course|workshop) be [@very] (good|useful|great|helpful|excellent), from now on (i|ill)
      worth knowing, studying for my`,
    concepts: {
      insight: `
        (turns out|realise|discovered|found out|figured out|worked out|never knew|who knew|had no idea|
          didnt know|i get it|understand|makes sense|made sense|clicked|sank in|picked up|=learned|
          =learning|grasp|revelation|epiphany)`,
      source: `
        (training|course|workshop|webinar|seminar|tutorial|masterclass|cpd|refresher|certification|lecture|
          talk on|module|manual|docs|documentation|textbook|handbook|podcast|video|youtube|study|sim|
          simulation|simulator|dummy|practice|practise|scrap|shadow|rotation|induction|code review|pairing|
          paired|read about|experimenting|played with|playing with|explained|demonstrated|showed|taught|
          drew it)
        sat in on`,
      method: `
        (how to|how the|how it|how a|why the|the reason|difference between|the way to|better way|the secret|
          the key|the order|principle|theory|logic|function|setting|macro|regex|manoeuvre|maneuver|stitch|
          knot|grip|if you|when you|you can|before you|faster|easier|quicker|saves)
        @skill`,
      ability: `
        (first|my first) (solo|unsupervised|ever|proper|attempt|time doing|time on)
        (can|could) (finally|actually|almost|nearly) (do|read|tell|use|run|make|write|hear|see|spot)
        able to tell`,
      usefulness: `
        (useful|insightful|fascinating|informative|interesting|eye opening|worth it|worthwhile|helpful|
          handy|practical|enlightening|really good|brilliant|excellent|🤯|💡)
        (take|pages of|full of) notes`,
    },
    exceptions: `
      =learned [today] [that] (the|my|we|he|she|they|@name|@role) ~3 (be|will|have|leaving|quit|left|=got)
      (students|kids|pupils|class|they|he|she) [be|have] (=learned|=learning|understand)
      (led|gave|delivered|taught|run) ~3 (training|course|workshop|webinar), ^ =til (#|@late)
      (patients|things|it|they|weather|kids|he|she) get (better|easier)`,
  },
};
