import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `
      (praise|thank|compliment|congratulate|commend|applaud|nominate|promote|reward|credit) (me|us)
      (praise|compliment|commend) (my|how i|the way i), sing my praises, shout me out
      (appreciate|acknowledge|recognise|highlight|admire|rave about|=loved|=liked|showcase) @my ~2 (@task|
        @contribution|design|lesson|handling|performance|analysis|writing|teaching)
      (@i|im|feel|be|get) [get|be|feel] [@very|finally|publicly] (praised|thanked|complimented|congratulated|
        commended|promoted|recognised|nominated|rewarded|awarded|appreciated|valued|acknowledged) (for|by|to|
        in|at|on|as|with|today|and|$)
      (@i|me|i be) (get|receive|earn|win|won|given|land|awarded|offered) (a|an|the|my|some) ~2 (shoutout|
        shout out|promotion|raise|pay rise|payrise|pay bump|bonus|award|compliment|commendation|nomination|
        ovation|round of applause|pat on the back|thank you)
      (get|receive|give me) ~2 (praise|kudos|recognition|compliment|props|appreciation)
      give me ~2 (raise|bonus|credit|shoutout|shout out|award|promotion)
      (i|finally|actually) get [the|full|some] credit
      (raise|promotion|pay rise) ~2 (come through|approved|confirmed|official)
      (shoutout|shout out|kudos|praise|compliment|thank you|thanks) from
      thank you (card|note|email|letter|message|gift), (spot|merit|performance) (bonus|award|raise)
      (employee|teacher|nurse|driver|rep|agent|star|seller) of the (month|year|week|quarter)
      (exceeds|exceeded) expectations
      (mention|name|ask for|request) me (by name|specifically|personally)
      top performer
      (say|tell me|call me|call it|call my|told|write|email|message|text|note|card) ~7 @praise
      (use|hold up|share|show) my ~4 as ~2 (example|model|template|standard)
      (hard work|effort|efforts|contribution|good work|my work) [be|get|have been] [@very|
        finally] (recognised|rewarded|appreciated|noticed|valued|acknowledged|praised)
      (nice|good|lovely|great) to (be|feel) (noticed|seen|appreciated|valued|thanked|recognised|trusted)
      @boss (appreciate|recognise|value) (what you do|what i do|me|my work|hard work|employees|your work)`,
    likely: `
      (glowing|great|positive|lovely|excellent|amazing|rave|five star|5 star|stellar|outstanding|good|nice|
        kind) ~1 (feedback|review|appraisal|evaluation|rating|testimonial|words)
      feel [@very] seen
      @i =made (senior|partner|lead|supervisor|manager|sergeant|permanent)
      (@boss|@client) ~3 (impressed|thrilled|delighted|raved|loved it|loved the|over the moon|blown away|
        so pleased|very happy with|so grateful)
      (@role|student|family|pupil) ~6 (say thank|to thank|as a thank)
      (big|huge|generous|massive|#) [dollar|%] tip
      (^|i|ive been|i be|got|been|they|theyve|being) [just|finally|officially] =made [me|up to] (sous|head|
        chief|team lead|shift lead|charge|deputy|foreman|associate|principal|director|captain|keyholder|
        senior|permanent)
      (read|call|mention) [out] my name
      my name (be read|be called|came up|on the board|up on)
      (ask|asked|asks|request|book|wait) (specifically|specially|only|especially) for me
      (asked|asks) for me (by|again|specifically|specially|$)
      (only|always) (want|wants|ask for|asks for) me, (because of|thanks to) (me|you) $
      (you|youre|im|i be) [be] the (only|first|best|reason|kindest) ~2 (who|that|she|he|they|shes|hes|to ever)
      (put|putting) me (forward|up) for, recommend me
      (couldnt|could not|cant) (have done|do|manage|run) ~3 without (me|you)
      (bumped|moved) [me] up (to|a) ~1 (grade|band|senior|level)
      (pay|salary|rate) ~2 (bumped|going up|went up|raised)
      (whole|everyone|room|floor|team) ~2 (clapped|cheered|applauded)
      (call|called) (it|my|me|that) ~2 the best
      (i|^) =won (the|a|our) ~3 (heat|final|competition|prize|contest|category)
      (said|says|told me) (id|ive|i) (earned|deserved|deserve) it
      (got|given|have) the (senior|lead|new) title
      (picked|chosen|voted|named|featured|selected) [as] ~2 of the (week|month|year|day)
      @nobody (makes|does|cuts|explains|handles|runs) ~2 (like|as well as|better than) (i|me|you)
      (cake|card|flowers|chocolates) with my name on, (@client|regulars) (ask|request) for me
      (told|tells|telling) ~2 it be (down to|thanks to|because of) (me|how i|my)
      (wrote|rang|called|came|emailed|messaged|popped in|stopped by) to say (my|i|im|how) ~4 (better|best|
        good|great|lovely|wonderful|much|pleased|happy)
      singled out for (praise|thanks|a mention)
      (bonus|raise|voucher) ~4 (nice|lovely|kind|personal) (note|letter|message|card)
      pass on @their (thanks|compliments|praise), got my stripes`,
    concepts: {
      praise: `
        @praise
        (best|favourite|perfect|excellent|brilliant|spotless|beautiful|gorgeous|stunning|amazing|wonderful|
          fantastic|superb|outstanding|exceptional|exemplary|flawless|immaculate|impressive|textbook|genius|
          magic|magician|wizard|angel|hero|star|legend|gem|treasure|gifted|talented|gentle|thorough|
          professional|reliable|clearest|neatest|finest|gold standard|top notch|first class|chefs kiss|👏)
        (thank|thanks|grateful|impressed|appreciate|proud|=loved|=loves|adored|delighted|thrilled|pleased|
          congrats|congratulations|bravo|kudos)
        (nice one|good lad|good girl|not bad|thatll do|keep it up|exactly what|changed @their life|
          saved @their life|never felt so|never looked|come a long way|real knack|a gift|safe hands|
          trust me with|like me $|more like you)
        (five|5|10) (stars|star|out of)
        (smoothest|gentlest|nicest|kindest|friendliest|cleanest|quickest|safest|sharpest|strongest|tidiest|
          calmest)
        (a model|an example|a masterclass|a pleasure|a joy|a delight|work of art)`,
      message: `
        (=said|says|told me|told them|told the|told my|tells|telling|wrote|written|emailed|messaged|texted|
          dmd|dm|posted|commented|announced|mentioned|replied|whispered|called me|called it|called my|rang to|
          called to|came back to|came over to|stopped me|to say|to tell me)
        (note|card|letter|email|message|review|feedback|survey|comment|post it|voicemail|drawing) (from|
          saying|said|back|on my|in my|that|$)
        (sent|left|got) [me] a ~1 (note|card|letter|message|review|email)`,
      ownWork: '(my|mine|me|im|i be|id|ive|you|your|youre), (the way|how) i',
      reward: `
        (award|nomination|nominated|shortlisted|trophy|plaque|medal|bonus|a raise|pay rise|promotion|voucher|
          gift card|kudos|shoutout|commendation|wall of fame|leaderboard)
        (clapped|applause|applauded|cheered|toasted|ovation)`,
      gesture: `
        (shake|shook) my hand
        (hug|hugged|high fived|fist bumped|tipped|toasted|singled out|name checked|namechecked) me
        (pat|clap) (me on|on the back)
        (left|sent|gave|brought|made|baked|drew|bought|handed|dropped off|knitted|slipped) [me|us|
          in] ~3 (card|flowers|chocolates|hamper|bottle|gift|present|tenner|twenty|voucher)
        (named|mentioned|credited|tagged|quoted) me
        (whole|everyone|room|floor|team) ~2 (clapped|cheered|applauded)
        (chose|picked|trusted|asked) me to (lead|present|run|represent|train|head)
        (dropped off|brought in|sent over|left|came back with|turned up with) [me|us] a (crate|box|case|tin|
          tray|bag|bunch|bottle) of
        (written|wrote|drew|drawn) (me|us) a (card|letter|picture|poem|note)`,
    },
    exceptions: `
      (i|we|^) [just] (praised|thanked|complimented|congratulated|nominated) (him|her|them|the|my|@name)
      (i|^) (say|tell|write|email|give|send|leave) (him|her|them|@name|@peer|the|a|my|some) ~6 (@praise|
        thank you|feedback|review)
      (run|launch|plan|sales|store) ~1 promotion, (@name|he|she) ~9 and get
      (thanks|grateful) (to|for) ~2 (@role|@name)
      (i|we|^) [just] (=said|told ~1|wrote|emailed|sent ~3) (thank|thanks|congrats|well done)
      (do|did|doing|try|tried|trying) (my|our|their|your) best
      (best|perfect|brilliant|wonderful|fantastic) (part|bit|thing|way|friend|timing|weather|practice)
      thanks (to|for nothing)
      (birthday|leaving|retirement|christmas) (card|gift|present|cake|bonus|voucher)
      (@peer|@name|he|she) ... ^ get the credit
      (ordered|printed|organising|booked|buying) ~3 (award|trophy|voucher|certificate)
      everyone ~5 get ~3 (bonus|raise|award|promotion|shoutout)
      (passed over|turned down|overlooked|rejected|apply|ask|asking|hoping|up|going|case|
        way) ~1 for ~1 (promotion|raise|pay rise|bonus|award)
      (promotion|award|raise|bonus) (instead of|over|ahead of) me
      example of (what|how) not
      (@boss|@occupation|@name|he|she) (got|gets|took) the ~4
      (gifts|flowers|cards|presents|chocolates) for the
      the only ~2 who (turned|showed|came|stayed|knows|can|didnt|wasnt|does|cleans|works)
      (@name|@peer|he|she) (got|won|be|has been) ~2 (employee of the|promoted|nominated|award|bonus)`,
  },

  progress: {
    certain: `
      @i (shipped|launched|deployed|merged|solved|resolved|debugged|nailed|smashed it|crushed it|finalised|
        finalized|reconciled|automated|cracked it)
      breakthrough, ^ progress $, get somewhere, (make|put) a ~1 dent in
      (make|real|good|great|solid|some|steady|big|huge|actual|decent) ~1 (progress|headway|strides)
      @i @finished ~4 (@task|@unit|job|issue|problem|queue|inbox|list|chapter|article|install|design|module|
        books|leak|fault|=work)
      (@task|job|order|install|app|website|chapter|phase|design) [be|have been] [all|now|officially|finally|
        fully] (@finished|done|complete|shipped|merged|approved|solved|accepted|out the door|in the bag)
      (=went|=were|we are|its|now) live
      (hit|=met|beat|smashed|exceeded|reached|crushed|surpassed|made|achieved|topped) ~3 (target|quota|kpi|
        milestone|my number|our number|sales goal)
      (target|quota|milestone) (hit|=met|smashed|reached)
      (closed|landed|won|signed|secured|bagged|sealed|clinched) ~4 (deal|contract|account|client|sale|tender|
        bid|pitch|renewal|grant|case)
      (made|got) ~2 sale, (tick|cross|check) ~3 off ~2 list, inbox zero, ahead of (schedule|plan|target)
      (productive|fruitful) (day|morning|afternoon|week|shift|session)
      (@very|be|feel) productive, (tests|build|ci|pipeline) ~2 (pass|green)
      passed ~2 (inspection|audit|qa|certification)
      (found|traced|tracked down|isolated|squashed|killed) (the|that) ~1 (bug|cause|fault|leak|problem|issue|
        discrepancy)
      get (a lot|lots|loads|so much|everything|it all|tons) done
      (@task|app|website) be [now|finally] live`,
    likely: `
      finally ~3 (@finished|fix|solve|ship|done|works|working|pass|balance|tie|reconcile|land|sign|launch|
        live|figure|approved|green|moving|running|compile|match|found the|sent|off my)
      @i (finished|completed|fixed|submitted|cleared|published|repaired|achieved|accomplished|figured out|
        figured it out)
      =got ~5 (done|finished|working|sorted|fixed|signed|approved|running|over the line|out the door|
        off my plate)
      managed to (finish|fix|get|close|clear|solve|complete|land|sell|cut|find)
      pay off, (back|right|be) on track, (it|fix|idea|plan) [actually] =worked
      (halfway|nearly|almost|two thirds) (done|there|finished)
      (@task|lesson|install|inspection) =went [@very] (well|great|smoothly|perfectly)
      without a hitch, (all|fully) caught up, done and dusted, up and running, come together, take shape
      pull it off, (big|small|little|huge) win, (ticked|crossed) off
      (first try $|first go $|first time ever|zero defects|no snags|zero errors|no findings|clean audit|
        to the penny|to the cent|days to spare)
      only @count (to go|left|more), light at the end
      (personal best|new record|record month|record day|best month|best quarter|best week)
      (offer|bid|proposal|paper|grant|quote|application|pitch|permit|plan|budget|claim|appeal) [be|got|
        have been] (accepted|approved|funded|granted|won|came through|went through)
      (they|client|customer|board|buyer|council|publisher) (said yes|signed|went for it|bought it|renewed)
      (over|across) the (line|finish line)
      (in|off) the (books|list|bench|ramp) (at last|finally|$)
      (moving|moved|inching|inched) (forward|along|again)
      turn a corner, (break|broke|broken) the back of, (chip|chipping|chipped) away, on a roll
      (got|getting) there $, (exchanged|completed) on
      (topped out|case closed|job done|mission accomplished|all signed off|fully booked out)
      (chapter|analysis|thesis|paper|roof|kitchen|book) be (finished|done|complete)
      finally ~2 (=worked|ran|held|came good|clicked into)
      (roof|roofs|slab|frame|sign|site|sites|kitchen|kitchens|walls) [be] (on|up|in|down) $
      ^ found the (rattle|noise|short|blockage|culprit|missing|error|difference)
      (ran|went through|went in) (clean|cleanly|smoothly|first time|without errors)
      (smashed|ploughed|plowed|blasted|powered|tore|raced|worked) through (the|my|all) ~2 (mountain|pile|
        backlog|list|queue|stack)
      last (field|box|room|chapter|page|panel|tile|file|module|load) (@pastVerb|in|done|up)
      (whole class|all of them|every child|theyve all|they all) (can|got it|passed|get it)
      (walked|stood|spoke|read|ate|swam) ... (weeks|months) of work
      (@task|event|opening|show) be a ~1 (success|hit)
      thats (target|quota|my target|the target|budget|my number|the lot|the last one|the backlog)
      (got|cleared|sent) (every one|every last one|all) of them (out|done|through|sorted)
      (first|my first) (solo|unassisted) ~6 start to finish
      all ## *s *ed, ^ done $ @glad
      (got|brought) the last of the ~2 (in|out|done|up|off)
      (conference|shoot|event|festival|season|audit|trial|tour|project|job|harvest) (wrapped|delivered|done) $
      (weeks|months) of work to get (there|here), (big|real|huge|small|another|good) step forward
      (#|two|@many) (chapters|modules|rooms|sections|reports|floors|pages|phases|tickets) (down|done|finished)
      (is|are|now|=were) down to (#|one|two|three|the last) (items|tickets|bugs|snags|pages|boxes|few)
      (can|could) see the (end|finish line)
      got all the ~1 (up|in|down|out|fitted|laid|hung) by
      (sale|deal|contract|order|target|client) ~4 in the bag`,
    concepts: {
      completion: `
        (@finished|done|complete|solved|resolved|signed|written|installed|fitted|built|rebuilt|be poured|
          poured the slab|framed|wired|tiled|painted|plastered|laid|harvested|planted|baled|catalogued|
          migrated|processed|graded|all marked|marked all|marked #|balanced|reconciled|passed|accepted|
          approved|sold|won|merged|deployed|shipped|launched|released|labelled|organised|archived|digitised|
          translated|edited|repaired|restored|mended|commissioned|settled|placed|landed|nailed|emptied|
          tackled|conquered|squashed|licked|ticked|wrapped up|tied out|topped out|went out|sent to print|
          gone to print|off my desk|put to bed|figured out|worked out|tracked down|got to the bottom)
        (it =works|=works $|=works now|working again|running again|it =runs|purring|purrs|watertight|
          =balances|=reconciles|=compiles|=passes|=holds|fired up|started first|is dead|is in $|is on $|
          are in $|are up $|back online|back on the road|=green|be live)`,
      deliverable: `
        (@task|@unit)
        (whole|entire|last of the|the last|the final|all ##|all @many|every single|every last)
        (stockroom|storeroom|archive|roof|wall|floor|slab|frame|kitchen|bathroom|extension|staircase|rewire|
          first fix|second fix|engine|gearbox|boiler|machine|fault|leak|rattle|issue|problem|query|suite|test|
          pipeline|module|page|app|design|logo|illustration|manuscript|thesis|section|figure|experiment|assay|
          ledger|books|balance|sale|deal|house|flat|field|harvest|menu|display|unit|curriculum|queue|inbox|
          list|pile|phase|stage|milestone)`,
      relief: `
        @glad
        (at last|at long last|got it $|did it $|good riddance|weight off|about time|in the end|eventually)
        after (@longDuration|months|years|@many tries|@many attempts|@many goes)
        (been|ive been) ~4 (for|since) (@longDuration|months|years|january|march|september|spring|summer|
          christmas|last)
        (early|on time|ahead of|under budget|first time)`,
      improvement: `
        (cut|get|bring|reduce|shave|down|drop|go|up|rise|rose|jump|fall) ~4 from (#|@many) ~2 to
        (rate|time|backlog|queue|errors|waste|list|inbox|pile|wait|complaints|latency) ~4 (down to|under|
          below|halved|to zero|empty|gone|shrinking)
        (sales|numbers|scores|signups|conversion|output|yield|attendance|results|traffic|bookings) ~2 (up|
          doubled|climbing|improved|rose)
        # ~1 (down to|to go)
        (first steps|first time in|for the first time|first full|first proper|first sale|first client|
          on @their own|unaided|unassisted)
        (#|two|@many) down [$] (#|one|two|@many)`,
    },
    exceptions: `
      (finished|done|completed|wrapped up|got through|finish) [my|the|a|for the|with|another] (=work $|
        work at|work early|work and|work late|shift|day|week|early|late|at|lunch|dinner|coffee|eating|
        watching|reading|book|series)
      finally ~1 (friday|home|weekend)
      get (nothing|zero|none|little|no|barely|hardly) ~3 (done|finished)
      (be|im|so) done with, @finished (nothing|none|zero), (only|half) ~2 (done|finished|written)
      closed the (shop|store|laptop|door|bar|till), (need|want|expect) ~3 (done|finished), well done
      passed (over|away|out)
      (he|she|they|someone|@boss|@client|@peer|@name) ~1 (@finished|signed|sold|won|passed|marked|built|
        placed|landed|edited|labelled)
      (be|get|getting|to be|must be|have it|want it|needs) (done|finished|submitted|signed|approved|filed|
        written|marked) (by|before|until)
      (half|nearly|barely|badly|only|until|unless|once|before) ~2 (done|built|written|finished|signed|
        approved|marked|fixed)
      (@finished|shipped|merged|deployed|installed|fitted|sold|labelled|painted|marked|signed|
        approved) ~4 wrong
      fixed term
      (store|shop|road|kitchen|office|school|canteen|site|branch) [be] closed
      sold out, to (complete|finish|fix|solve), how the ~2 =works, (after|before) (id|i had|wed) ~1
      (need|want) ~3 (fixed|sorted|signed|printed|moved)
      (finished|done|left|out) (on time|early|at #) (for|today|again|$|and)
      (after|when|once|until) (ive|i|weve|we) finished, being *ed
      handed in my (notice|resignation|badge|keys)
      cleared (my plate|my throat|the table|the tables|up)
      (has|have) sold tickets, figured out (how|why|what), what (does|do) ~1`,
  },

  support: {
    certain: `
      (have|=got) my back, back me (up|in|on|when|against|$), (stand|stick|speak) up for me, go to bat for
      (vouch|fight|advocate|cover|fill in|step in|push back) for me
      in my corner, bail me out, save my (skin|bacon|ass|butt|neck), under @their wing
      (mentor|coach|defend|unblock) me, (walk|talk|guide|coach) me through, show me the ropes
      (cover|=took|take over|pick up|swap) ~3 my ~1 (shift|@unit|section|route|duty|on call|load|workload|
        rounds)
      (swap|trade|switch) ~2 with me, take ~4 off my (plate|hands|shoulders)
      (supportive|helpful|understanding|caring|encouraging) (@boss|@peer|team|mentor|staff|environment)
      (@boss|@peer|mentor|everyone|@name) be [@very] (supportive|helpful|understanding|=patient|a lifesaver|
        a godsend|a rock|an angel|kind about|great about)
      (feel|im) [@very|well] (supported|backed|listened to|looked after)
      (@boss|@peer|mentor|@name) ~2 (=helped|helps|helping) @me
      (@boss|@peer|people|staff|everyone) ~3 (willing|happy|ready|there|quick) to help
      (great|good|lots of|plenty of|amazing|excellent|strong) (support|mentorship|mentoring|guidance) (from|$|
        and)
      help (each other|one another), (good|great|amazing|wonderful|excellent) mentor
      (@boss|@peer|everyone) have been [@very] (supportive|helpful|understanding|=patient|amazing|wonderful|
        kind)`,
    likely: `
      (help|support|guide|reassure|encourage|comfort|rescue|assist|advise|save) me
      (helped|supported|defended) us, be there for me, (take|on) my side
      show me (how|where|what|a|her|his|the|around), (talk|calm) me down, (give|lend) [me|us] a hand
      check (in on|on|in with) me, (sit|stay) [down|in|late|back|behind] with me, listen to me
      let me (vent|rant|cry|talk|offload), hear me out, pep talk
      (stay|come|jump|step|offer|rush|stop) ~3 (to help|and helped)
      (jumped|pitched|stepped|mucked) in, rally (round|around)
      (get|receive|give me) ~2 (advice|help|support|guidance|backup|pointers)
      with (help|support|a hand) from, with ~2 help $
      (grateful|thankful|thanks) (for|to) ~2 (@boss|@peer|@name|mentor|help|support)
      (couldnt|wouldnt|could not) have ~4 without
      ask (if|how) i be (ok|okay|alright|doing|coping|holding)
      tell me to (go home|take the|take my time|rest|not worry)
      explain ~4 (to me|patiently)
      (@boss|@peer|mentor|senior|@name|she|he) ~2 (=helped|=listened $|=listened and|=listened while|
        reassured|=covered|offered to|took over)
      go (through|over) ~3 with me, take the (heat|blame|hit) for me
      ^ ~2 @pastVerb ~6 for me (so|while|without|when|because|and|today)
      (see|saw|notice|clock|spot) (my face|me struggling|me drowning|me flagging|i be struggling|
        i be drowning|the state of me)
      without (me asking|being asked|me having to ask)
      (take|took|did) (half|some|two|three|part|one|a few|the rest|the last) of (my|mine)
      (ive|weve|i|we) (got|have got) (this|them|it|you) [$] go
      (talk|talked) me (off the ledge|out of quitting), (a|her|his) shoulder to
      (swap|swapped|trade|switch) (@their ~1|shifts|days) ~3 so i
      (took|take) pity, (stayed|stay) (through|over) @their (lunch|break)
      (drove|came|stayed|went|swapped|waited|covered) ~4 so [that] i (wouldnt|didnt|could|can|wasnt)
      (talk|talked) (sense into|some sense into) me
      (family first|well manage|well cope|weve got you|got you covered)
      (left|put) (a|me a) ~5 note on my desk
      tell (the|a|him|her|them) ~1 (not to|never to|they cant|he cant|she cant|nobody) (speak|talk) to (me|
        my staff|her staff|his staff)
      (redid|changed|rejigged|rearranged|fixed|swapped) the (rota|schedule|roster) so i
      (unloaded|loaded|finished|covered|watched|ran|did|cleared|took) my ~2 while i
      (@name|@peer|@boss) ~2 (did|covered|took|ran|finished|handled|watched|worked|wrote up|
        closed) my ~5 (because|so i|while i|when i|without)
      (stand|stick) (by|behind) me (when|on|over|through|$)
      (took|lifted) (a|some|half) ~2 off (my desk|me|my list|my pile)
      (scrubbed|came|drove|rushed|dialled|logged) (in|over|down|straight) ~1 when i (called|rang|asked|
        bleeped|paged)
      pulled up a (stool|chair)
      (where do you want me|what do you need|what can i take|how can i help|give me half)
      (@name|@peer|@boss) ~1 (lent|loaned) me
      (@boss|@name|@peer) ~6 took the (flak|blame|heat|hit)
      (noticed|saw|could see|could tell) i be (shaking|crying|upset|flagging|behind|stuck|off|not okay|wobbly|
        close to) ~2 and
      came ~4 to help
      (@boss|@peer|@name) (shut|sorted|handled|dealt with|fielded|took) (it|him|her|them) [down|out] for me
      (chat|talk|coffee|call|walk|lunch|cry|vent) with ~1 (mentor|@boss|@peer|@name) ... (feel better|helped|
        feel lighter|calmer|less alone)
      (had|have|got) [some|a lot of|loads of] (help|a hand|support|backup) from
      (@peer|@boss|everyone) be [@very] (kind|lovely|sweet|gentle|great|amazing|brilliant) (after|when|to me|
        with me)
      never made me feel (stupid|small|silly)`,
    concepts: {
      assistance: `
        so [that] i (could|didnt have to|wouldnt have to|got|wasnt)
        (take|make|find) [the] time to
        (give|gave) (me|up) ~2 (hour|afternoon|morning|time|lunch|break|evening|notes|template|lift)
        @pastVerb ~6 (for|with|beside|alongside|next to) me
        (came over|came straight over|came in early|showed up with|turned up with|jumped on|hopped on|
          got on a call|lent me|loaned me|brought me|bought me|made me tea|made me a tea|made me a coffee|
          made me a cup|made me sit|made me eat|made me take a|sent me home|sent me on break|let me go|
          let me leave|let me take|let me work|offered|volunteered|sat me down|took me aside for|took me for|
          took over|took it from|took the rest|stepped in|chipped in|weighed in|intervened|backed me|paired|
          shared her|shared his|split the|split my|grabbed the other|grabbed half|rolled up|put the kettle)
        (move|rearrange|adjust|lighten|reshuffle|reassign|cover|finish|take|grab|watch|do|check|
          proofread) ~1 my (shifts|hours|schedule|rota|tables|patients|class|calls|meds|obs|notes|drops|stops|
          rooms|till|section|bay|break|duty|list|draft|close)
        (=helped|=helping|advice|=listened $|=listened and|reassured|talked it through|talked it over|
          checked in|checked on)
        (said|says|told me) ~1 (go get|go home|go and|take five|take a break|take your time|take the|
          leave it with|dont worry|not to worry|it happens|it wasnt my fault|its not your fault|breathe|
          shed handle|hed handle|shed cover|hed cover|call any time)
        (ive got|ill take|ill cover|ill handle|ill do|leave it to) (them|you|me|your)
        (told|tell) (him|them|her|the ~1) to (back off|leave me|lay off|stop)
        (slid|slipped|passed|handed) (me|over) (a|the|her|his)
        (whispered|mouthed) (the|what), let me (practise|practice|borrow|shadow|use|copy)
        (wouldnt take a penny|wouldnt take anything|wouldnt hear of)`,
      gratitude: `
        (kindly|patiently|kindness|so kind|bless|angel|legend|lifesaver|godsend|saint|hero|gem|diamond|star|
          owe her|owe him|owe them|i owe|good people|good egg|good one|grateful|thankful|lucky to|meant a lot|
          meant the world|needed that|not alone|less alone|felt lighter|feel lighter|felt better|no questions|
          didnt have to $|❤|🙏|🥹)
        love (that|this|my|her|him|them) (man|woman|girl|guy|team|crew|lot|$)
        (what a|best) (team|crew|colleague|boss|guy|woman)`,
      need: `
        (struggling|drowning|stuck|behind|crying|cried|tears|migraine|hospital|funeral|broke down|panic|
          panicking|wobble|meltdown|overwhelmed|swamped|shaken|shaking|upset|flat tyre|rough day|bad day|
          bad call|in the weeds|my face|nervous)
        (=froze|blanked|floundering|fumbling|dread)`,
    },
    exceptions: `
      (i|^|we) [just|also] (jumped|pitched|stepped|mucked|stayed|offered|volunteered|came|helped|listened|
        took|explained|cover|pick up|swap|make)
      (ask|beg) ~4 to (help|cover|show|walk|support), (keep|constantly) check ~2 me
      (coffee|music|walk|app|caffeine|tea|list|it|this|that|which|nap|sleep|exercise|podcast|video|checklist|
        god|headphones) [really] (help|save|show)
      =listened to (a|one|my call|the|music|some|podcasts)
      (i|^|we) @pastVerb ~5 (for|with) me
      (left|leave|leaves|waiting|waited|asked|asking|came|looking|looked|went|meant|worked|works|enough|much|
        hard|easy|good|bad|new|first|clicked|made it worse) ~4 for me
      (argued|angry|short|cross|annoyed|upset|furious|disagreed|fought|flirted|funny|shirty|snippy|rude|mad|
        pleased|happy|impressed|word|words|problem|issue|stuck|it|off|lunch|chatted|shared) with me
      @client ~3 (offered|brought me|bought me|came back|came over|came down|came out)
      offered (me|us) (the|a) (job|role|position|promotion|raise|contract)
      (=helped|=helping) (a|the|him|her|them|my|our|@name|out|with the)`,
  },

  learning: {
    certain: `
      (=learned|=learning|learnt) (how|to|a lot|lots|loads|so much|something|a ton|tons|more|new|a new|
        the hard way|the basics|the ropes|from|why|a few|some|heaps|my lesson|a bit)
      lesson (learned|learnt), ^ =til, learning (curve|experience), note to (self|future me)
      (big|hard|valuable|important|useful|expensive|painful|key|main) (lesson|takeaway)
      ^ [todays] (lesson|takeaway) ($|from|of the|for)
      get (the hang|the knack|to grips|a feel for|my head around|my head round)
      wrap my head around, teach (me|myself), pick up ~4 @skill
      (new|neat|handy|useful|nifty|clever|cool) (skill|technique|trick|shortcut)
      (discover|found|show me|steal) ~3 (technique|trick|shortcut|better way|faster way|quicker way|
        easier way)
      show me how
      (finally|now|start to|begin to) [i] [actually|finally|really] (understand|get how|get why|get what|
        grasp|know how|know why|know to|see why|make sense)
      make ~2 sense now, penny dropped, (lightbulb|light bulb|aha) moment
      (never knew|didnt know|had no idea|who knew|found out|turns out|discovered) [that] (you can|you could|
        how to)
      (figured|worked) out how, (lot|lots|much|opportunity|place) to learn
      (learn|learning) (a lot|new things|new skills|something new|so much|loads)
      (great|good|lots of|many|plenty of) learning
      (start|begin|finally) to (stick|click|sink in|make sense)
      what (im|i am|i) (taking|take|took) (from|away), (my|the) takeaway (is|was|from)
      (moral|lesson) (of the story|is|here), every days a school day
      (level|levelled|leveled|levelling|leveling) up
      (signed off|certified|qualified|ticketed|licensed) (on|to|for|as) ~2 (now|today|$)
      gain ~3 (experience|knowledge|skills|insight)
      (develop|build|improve|sharpen|grow) (new|my|your) ~1 skills
      (good|great|excellent|thorough) training`,
    likely: `
      (@i|im|still|been) (=learned|=learning|learnt)
      get (better at|faster at|quicker at|more comfortable with|more confident with)
      (it|something|finally|just|all|suddenly) =clicked, now i [actually|finally|really] (know|get|see)
      eye (opening|opener), read up on, so thats (what|how|why)
      (practised|practiced|practising|practicing|shadowed|shadowing|upskill|mastered)
      first (go|attempt|try|crack|stab) at
      first time (using|running|doing|driving|operating|leading|on the)
      (come|walk) away (with|from|knowing), next time (ill|i will|i know|check|ask), from now on
      (^|i) can [now|finally] ~6 now
      (can now|now i can do|now i can read|now i can use|now i can tell|now able to|i can finally|know now|
        now know)
      (never|didnt) [really|properly] (understood|understand|knew|realised|got) (how|why|what|that) ... until
      (new to me|muscle memory|second nature)
      (keeping|stealing|remembering|borrowing|nicking) (that|this)
      (did|took|attended|started|finished|completed|went to|went on|passed) (a|an|the|my) ~3 (course|
        masterclass|certification|module)
      (wont|not) (make|be making) that mistake, (filing|file) that away, (its|it be) all (in|about) the ~2 $
      the (trick|secret|key|knack) (is|was) (to|in|the|not)
      (worked|figured) out ~3 (at last|finally), let me (practise|practice|have a go)
      =clicked (today|for me|at last|this)
      i can (actually|finally) (read|do|use|write|tell|run|make|see how|follow)
      turns out (you|youre meant|youre supposed|the trick|theres a)
      picked up a ~1 way, (know|knows) how to ~7 now
      lesson (of the day|of the week|for today|one $|number)
      (good|great|solid|useful|brilliant|excellent|interesting) (workshop|course|webinar|seminar|tutorial|
        masterclass|talk|session) (on|about)
      (took|take|taking) (away a lot|away loads|a lot away|a lot from|loads from|so much from)
      (^|i) understand ~5 at last, (note|reminder|memo) for next time, ^ worked out why my`,
    concepts: {
      insight: `
        (turns out|realised|realise|discovered|found out|figured out|worked out|dawned on|occurred to me|
          never knew|who knew|had no idea|didnt know|all these years|all this time|apparently you|now i see|
          i get it|i see why|understand|understood|makes sense|made sense|clicked|sinking in|sank in|
          picked up|=learned|=learning|grasp|revelation|epiphany)`,
      source: `
        (training|course|workshop|webinar|seminar|tutorial|masterclass|cpd|refresher|certification|lecture|
          talk on|session on|class on|module|manual|docs|documentation|textbook|handbook|podcast|video|
          youtube|study|studying|study day|skills drill|sim|simulation|simulator|dummy|mannequin|practice|
          practise|offcuts|scrap|shadow|rotation|induction|lunch and learn|code review|pairing|paired|
          source code|read up|reading about|read about|experimenting|trial and error|played with|playing with)
        (watched|watching|observed|observing|listening to) (@name|how|her|him|the senior|the @occupation)
        sat in on
        (explained|demonstrated|showed|taught|walked through|drew it)`,
      method: `
        @skill
        (how to|how the|how it|how a|why the|why we|why it|the reason|difference between|the way to|
          better way|right way|the secret|the key|rule of thumb|the order|the angle|principle|theory|logic|
          function|setting|pivot table|macro|regex|manoeuvre|maneuver|stitch|knot|grip)
        (if you|when you|you can|you have to|you need to|you just|before you|works better|go better|
          goes better|faster|easier|quicker|saves|half the time)`,
      ability: `
        (getting|got|get) (better|faster|quicker|easier|neater|smoother|cleaner|steadier|the idea|my eye in)
        (starting|beginning) to (get|see|feel|hear|read|look like|come)
        (first|my first) (solo|unsupervised|ever|proper|attempt|time doing|time on)
        (without|no) (help|looking it up|the notes|the manual|supervision|prompting|the cheat sheet)
        (can|could) (finally|actually|almost|nearly) (do|read|tell|use|run|make|write|hear|see|spot)
        able to tell, (less|not so) (scary|wobbly|clumsy), (im|i am|ive) (improving|improved)`,
      usefulness: `
        (useful|insightful|fascinating|informative|interesting|eye opening|mind blown|game changer|worth it|
          worthwhile|helpful|handy|practical|enlightening|actually good|really good|brilliant|excellent|🤯|💡)
        (take|took|pages of|full of) notes
        (going to|gonna|will|cant wait to|want to) (try|use|apply)
        (tried|used|applied) it`,
    },
    exceptions: `
      =learned [today] [that] (the|our|my|we|he|she|they|@name|@role) ~3 (be|will|have|leaving|quit|left|=got)
      =learned (of|about) (the|his|her|their) ~1 (layoff|death|merger|news|move|closure)
      (students|kids|pupils|class|they|he|she) [be|have|finally|now] (=learned|=learning|understand)
      (ran|led|gave|delivered|taught|run) ~3 (training|course|workshop|webinar)
      ^ =til (#|@late)
      (patients|things|it|they|weather|kids|he|she) (get|getting|got) (better|easier)
      (dog|cat|puppy|baby|toddler|apprentice|intern|trainee|boy|girl|child|pupil|student) ~4 (=learned|learnt|
        =learning) (to|how)
      @their ~2 getting ~1, picked up (a|the|my) tool`,
  },
};
