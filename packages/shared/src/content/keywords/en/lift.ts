import type { FamilyKeywords } from '../keywordMap';

export const LIFT: FamilyKeywords<'lift'> = {
  recognition: {
    certain: `(praise|thank|compliment|congratulate|commend|applaud|nominate|promote|reward|credit) (me|us), (praise|compliment|commend) (my|how i|the way i), sing my praises, shout me out
      (appreciate|acknowledge|recognise|highlight|admire|rave about|=loved|=liked|showcase) @my ~2 (@task|@voice|design|lesson|handling|performance|analysis|writing|teaching)
      (@i|im|feel|be|get) [get|be|feel] [@very|finally|publicly] (praised|thanked|complimented|congratulated|commended|promoted|recognised|nominated|rewarded|awarded|appreciated|valued|acknowledged) (for|by|to|in|at|on|as|with|today|and|$)
      (@i|me|i be) (get|receive|earn|win|won|given|land|awarded|offered) (a|an|the|my|some) ~2 (shoutout|shout out|promotion|raise|pay rise|payrise|pay bump|bonus|award|compliment|commendation|nomination|ovation|round of applause|pat on the back|thank you)
      (get|receive|give me) ~2 (praise|kudos|recognition|compliment|props|appreciation), give me ~2 (raise|bonus|credit|shoutout|shout out|award|promotion), (i|finally|actually|^) get [the|full|some] credit
      (raise|promotion|pay rise) ~2 (come through|approved|confirmed|official), (shoutout|shout out|kudos|praise|compliment|thank you|thanks) from, thank you (card|note|email|letter|message|gift), (spot|merit|performance) (bonus|award|raise)
      (employee|teacher|nurse|driver|rep|agent|star|seller) of the (month|year|week|quarter), (exceeds|exceeded) expectations, (mention|name|ask for|request) me (by name|specifically|personally), top performer
      (say|tell me|call me|call it|call my|told|write|email|message|text|note|card) ~7 @praise, (use|hold up|share|show) my ~4 as ~2 (example|model|template|standard)`,
    likely: `(glowing|great|positive|lovely|excellent|amazing|rave|five star|5 star|stellar|outstanding|good|nice|kind) ~1 (feedback|review|appraisal|evaluation|rating|testimonial|words), feel [@very] seen, @i =made (senior|partner|lead|supervisor|manager|sergeant|permanent)
      (@boss|@client) ~3 (impressed|thrilled|delighted|raved|loved it|loved the|over the moon|blown away|so pleased|very happy with|so grateful), (@role|student|family|pupil) ~6 (say thank|to thank|as a thank), (big|huge|generous|massive|#) [dollar|%] tip`,
    strong: `(read|call|mention) [out] my name, (named|mentioned|singled) me, (ask|asked) for me, (shake|shook) my hand, (hug|hugged) me, a few words about, (because of|thanks to) (me|you), (five|5) stars, (you|youre) [be] (made|the only|the first|the reason|my favourite|my favorite|saved|changed)`,
    medium: `@praise, (award|nomination|certificate|trophy|plaque|bonus|=raise|promotion|voucher|gift card|kudos|shoutout), (clapped|applause|cheered|toasted|newsletter)
      (@client|@boss|student|kid|pupil|family) ~5 (wrote|left me|sent me|gave me|brought me|made me a|baked|drew me|came back to|emailed to|rang to|called to), (card|flowers|chocolates|post it|handwritten|bottle of|hamper)
      (thank|grateful|impressed|appreciate), for (my|the way i|the way you|how i|holding|handling|going above|all my|all your), (best|favourite|favorite|perfect|excellent|brilliant|spotless)`,
    weak: `@glad, (@boss|@client), (=said|told me|wrote), (blush|bright red|teared up|welled up|in front of)`,
    exceptions: `(i|we|^) [just] (praised|thanked|complimented|congratulated|nominated) (him|her|them|the|my|@name), (i|^) (say|tell|write|email|give|send|leave) (him|her|them|@name|@peer|the|a|my|some) ~6 (@praise|thank you|feedback|review)
      (run|launch|plan|sales|store) ~1 promotion, (@name|he|she) ~9 and get, (thanks|grateful) (to|for) ~2 (@role|@name)`,
  },

  progress: {
    certain: `@i (shipped|launched|deployed|merged|solved|resolved|debugged|nailed|smashed it|crushed it|finalised|finalized|reconciled|automated|cracked it), breakthrough, ^ progress $, get somewhere, (make|put) a ~1 dent in
      (make|real|good|great|solid|some|steady|big|huge|actual|decent) ~1 (progress|headway|strides), @i @finished ~4 (@task|@unit|job|issue|problem|queue|inbox|list|chapter|article|install|design|module|books|leak|fault|=work)
      (@task|job|order|install|app|website|chapter|phase|design) [be|have been] [all|now|officially|finally|fully] (@finished|done|complete|shipped|merged|approved|solved|live|accepted|out the door|in the bag), (=went|=were|we are|its|now) live
      (hit|=met|beat|smashed|exceeded|reached|crushed|surpassed|made|achieved|topped) ~3 (target|quota|kpi|milestone|my number|our number|sales goal), (target|quota|milestone) (hit|=met|smashed|reached)
      (closed|landed|won|signed|secured|bagged|sealed|clinched) ~4 (deal|contract|account|client|sale|tender|bid|pitch|renewal|grant|case), (made|got) ~2 sale, (tick|cross|check) ~3 off ~2 list, inbox zero, ahead of (schedule|plan|target)
      (productive|fruitful) (day|morning|afternoon|week|shift|session), (@very|be|feel) productive, (tests|build|ci|pipeline) ~2 (pass|green), passed ~2 (inspection|audit|qa|certification)
      (found|traced|tracked down|isolated|squashed|killed) (the|that) ~1 (bug|cause|fault|leak|problem|issue|discrepancy), get (a lot|lots|loads|so much|everything|it all|tons) done`,
    likely: `finally ~3 (@finished|fix|solve|ship|done|works|working|pass|balance|tie|reconcile|land|sign|launch|live|figure|approved|green|moving|running|compile|match|found the|sent|off my), @i (finished|completed|fixed|submitted|cleared|published|repaired|achieved|accomplished|sold|figured out|figured it out)
      =got ~5 (done|finished|working|sorted|fixed|signed|approved|running|over the line|out the door|off my plate), managed to (finish|fix|get|close|clear|solve|complete|land|sell|cut|find), pay off, (back|right|be) on track, (it|fix|idea|plan) [actually] =worked
      (halfway|nearly|almost|two thirds) (done|there|finished), (@task|lesson|install|inspection) =went [@very] (well|great|smoothly|perfectly), without a hitch, (all|fully) caught up, done and dusted, up and running, come together, take shape, pull it off, (big|small|little|huge) win, (ticked|crossed) off`,
    strong: `(cut|get|bring|reduce|shave|down) ~4 from # ~2 to, (rate|time|backlog|queue|errors|waste|list) ~4 (down to|under|below|halved), the last of the, (last|final) ~2 (in|up|done|laid|fitted|hung|sent) $, (first try|first go|first time ever|zero defects|no snags|to the penny|days to spare|day early|days early), only @count (to go|left), light at the end, (personal best|new record|record month|record day|best month)`,
    medium: `(@finished|done|complete|solved|signed|written|installed|fitted|built|poured|framed|wired|tiled|painted|laid|harvested|planted|catalogued|migrated|processed|graded|balanced|passed|accepted|approved|sold|won), (finally|at last)
      (works|working again|running again|runs|purring|watertight|is dead|is in $|is up $|is on $|are in $|are up $|back online|stable|green), (🚀|🎉|💪|✅|🙌), (first steps|for the first time|said yes), all (##|@many), after @ages`,
    weak: `@glad, (@task|@unit), (whole|entire|all|every), (now|early|on time)`,
    exceptions: `(finished|done|completed|wrapped up|got through|finish) [my|the|a|for the|with|another] (=work $|work at|work early|work and|work late|shift|day|week|early|late|at|lunch|dinner|coffee|eating|watching|reading|book|series), finally ~1 (friday|home|weekend)
      get (nothing|zero|none|little|no|barely|hardly) ~3 (done|finished), (be|im|so) done with, @finished (nothing|none|zero), (only|half) ~2 (done|finished|written), closed the (shop|store|laptop|door|bar|till), (need|want|expect) ~3 (done|finished), well done, passed (over|away|out)`,
  },

  support: {
    certain: `(have|=got) my back, back me (up|in|on|when|against|$), (stand|stick|speak) up for me, go to bat for, (vouch|fight|advocate|cover|fill in|step in|push back) for me, in my corner, bail me out, save my (skin|bacon|ass|butt|neck), under @their wing
      (mentor|coach|defend|unblock) me, (walk|talk|guide|coach) me through, show me the ropes, (cover|=took|take over|pick up|swap) ~3 my ~1 (shift|@unit|section|route|duty|on call|load|workload|rounds), (swap|trade|switch) ~2 with me, take ~4 off my (plate|hands|shoulders)
      (supportive|helpful|understanding|caring|encouraging) (@boss|@peer|team|mentor|staff|environment), (@boss|@peer|mentor|everyone|@name) be [@very] (supportive|helpful|understanding|=patient|a lifesaver|a godsend|a rock|an angel|kind about|great about), (feel|im) [@very|well] (supported|backed|listened to|looked after)
      (@boss|@peer|mentor|@name) ~2 (=helped|helps|helping) @me`,
    likely: `(help|support|guide|reassure|encourage|comfort|rescue|assist|advise|save) me, (helped|supported|defended) us, be there for me, (take|on) my side, show me (how|where|what|a|her|his|the|around), (talk|calm) me down, (give|lend) [me|us] a hand
      check (in on|on|in with) me, (sit|stay) [down|in|late|back|behind] with me, listen to me, let me (vent|rant|cry|talk|offload), hear me out, pep talk, (stay|come|jump|step|offer|rush|stop) ~3 (to help|and helped), (jumped|pitched|stepped|mucked) in, rally (round|around)
      (get|receive|give me) ~2 (advice|help|support|guidance|backup|pointers), with (help|support|a hand) from, with ~2 help $, (grateful|thankful|thanks) (for|to) ~2 (@boss|@peer|@name|mentor|help|support), (couldnt|wouldnt|could not) have ~4 without
      ask (if|how) i be (ok|okay|alright|doing|coping|holding), tell me to (go home|take the|take my time|rest|not worry), explain ~4 (to me|patiently), (@boss|@peer|mentor|senior|@name|she|he) ~2 (=helped|=listened|reassured|=covered|offered to|took over), go (through|over) ~3 with me, take the (heat|blame|hit) for me`,
    strong: `so [that] i (could|can|didnt have to|wouldnt have to), without (me asking|being asked|a word|complaint), no questions, didnt have to $, (see|notice) (my face|me struggling|i be), (take|did|do) (half|some|two|three|part) of my, (take|make) [the] time to, (give|gave) me ~2 (hour|afternoon|time)`,
    medium: `(kindly|patiently|kindness|so kind|bless|angel|legend|lifesaver|godsend|saint|hero|gem|owe her|owe him|owe them|good people|grateful|❤|🙏), (mentor|union rep|buddy|old hand|veteran)
      (came over|came out|came in early|stayed|drove out|showed up with|turned up with|lent me|loaned me|brought me|made me tea|offered|volunteered|sat me down|stood next to), (with|for) me $, (move|rearrange|change|adjust) my (shifts|hours|schedule|rota)
      (=helped|advice|=listened|reassured|talked it through|not alone|less alone|@their own first)`,
    weak: `(@boss|@peer|@name), @glad, (struggling|drowning|stuck|behind|crying|cried|sick|hospital|funeral|broke down|panic)`,
    exceptions: `(i|^|we) [just|also] (jumped|pitched|stepped|mucked|stayed|offered|volunteered|came|helped|listened|took|explained|cover|pick up|swap|make), (ask|beg) ~4 to (help|cover|show|walk|support), (keep|constantly) check ~2 me
      (coffee|music|walk|app|caffeine|tea|list|it|this|that|which|nap|sleep|exercise|podcast|video|checklist|god|headphones) [really] (help|save|show), =listened to (a|the|music|some|podcasts)`,
  },

  learning: {
    certain: `(=learned|=learning|learnt) (how|to|a lot|lots|loads|so much|something|a ton|tons|more|new|a new|the hard way|the basics|the ropes|from|why|a few|some|heaps|my lesson|a bit), lesson (learned|learnt), ^ =til, learning (curve|experience), note to (self|future me)
      (big|hard|valuable|important|useful|expensive|painful|key|main) (lesson|takeaway), ^ [todays] (lesson|takeaway) ($|from|of the|for), get (the hang|the knack|to grips|a feel for|my head around|my head round), wrap my head around, teach (me|myself)
      pick up ~4 @skill, (new|neat|handy|useful|nifty|clever|cool) (skill|technique|trick|shortcut), (discover|found|show me|steal) ~3 (technique|trick|shortcut|better way|faster way|quicker way|easier way), show me how
      (finally|now|start to|begin to) [i] [actually|finally|really] (understand|get how|get why|get what|grasp|know how|know why|know to|see why|make sense), make ~2 sense now, penny dropped, (lightbulb|light bulb|aha) moment
      (never knew|didnt know|had no idea|who knew|found out|turns out|discovered) [that] (you can|you could|how to), (figured|worked) out how, (lot|lots|much|opportunity|place) to learn`,
    likely: `(@i|im|still|been) (=learned|=learning|learnt), get (better at|faster at|quicker at|more comfortable with|more confident with), (it|something|finally|just|all|suddenly) =clicked, now i [actually|finally|really] (know|get|see), eye (opening|opener), read up on, so thats (what|how|why)
      (practised|practiced|practising|practicing|shadowed|shadowing|upskill|mastered), first (go|attempt|try|crack|stab) at, first time (using|running|doing|driving|operating|leading|on the), (come|walk) away (with|from|knowing), next time (ill|i will|i know|check|ask), from now on`,
    strong: `(can now|now i can|now able|i can finally|know now), i (understand|get it), (never knew|who knew|had no idea|new to me|all these years), (did|took|attended|started|finished|completed|went to) ~3 (training|course|workshop|webinar), muscle memory, (keeping|stealing|remembering) that`,
    medium: `(training|course|workshop|webinar|seminar|tutorial|masterclass|cpd|refresher|certification|conference|manual|docs|study), @skill, (practice|practise|dummy|simulator), (turns out|realised|discovered|noticed|found out)
      (take|pages of) notes, (understand|explained|demonstrated|difference between|able to tell|how to), (useful|insightful|fascinating|informative|interesting|mind blown|game changer), (watched|watching|listening to) (@name|how|the senior)`,
    weak: `(better|faster|easier|works|saves), (first time|new|now), (if you|when you|you can|always|before you), @glad`,
    exceptions: `=learned [today] [that] (the|our|my|we|he|she|they|@name|@role) ~3 (be|will|have|leaving|quit|left|=got), =learned (of|about) (the|his|her|their) ~1 (layoff|death|merger|news|move|closure)
      (students|kids|pupils|class|they|he|she) [be|have|finally|now] (=learned|=learning|understand), (ran|led|gave|delivered|taught|run) ~3 (training|course|workshop|webinar), ^ =til (#|@late)`,
  },
};
