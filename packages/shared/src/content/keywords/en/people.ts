import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `
      @boss .. @hostile, @hostile ~2 (from|by) ~2 @boss, @quarrel ~2 [with] ~2 @boss
      @boss and i ~3 (@quarrel|disagree), @sickOf ~2 @boss, @mistreated by ~2 @boss
      (@nasty|controlling|unfair|unsupportive|moody|angry|bullying) [new|line] @boss
      @boss [be|can be|get] [being] [such] [a] [@very|total|complete] (@nasty|unfair|controlling|
        unsupportive|furious|livid)
      (micromanage|micromanagement|micromanager), micro (manage|management|manager), breathe down my neck
      (favouritism|favoritism), play (favourites|favorites), power trip
      @boss ~3 (@rage|lie|hover|nitpick|belittle|bully|sulk|overrule|renege|backtrack|retaliate|punish)
      @boss ~2 promise ... (but|now|never|then|again|nothing|instead)
      @boss .. (go back on|break @their word|break @their promise|guilt trip|single me out|blame me|
        cut me off|brush me off|have it in for|on my case|over my shoulder|chew me out|tear into me|
        lay into me|dock my|take credit|take the credit|lucky to have a job)
      @boss ~3 (deny|refuse|reject|cancel|revoke|turn down|@not approve) ~3 (leave|holiday|vacation|pto|
        day off|time off|request|raise|swap|break|sick)
      @boss ~2 (@not|refuse to) (listen|trust|respect|back me|support|let me|believe me|speak to me|
        have my back)
      (bad|poor|terrible|awful|horrible|toxic|abusive|incompetent|worst) (boss|manager|supervisor)
      @boss ~3 (@not care about|@not give a|treat me like|hate me|out to get|play favourites|has favourites|
        talk down)
      (issue|problem|trouble|difficulty|disagreement|row|run in) with (my|the) [new] @boss
      @not get (along|on) with (my|the) @boss`,
    likely: `
      (he|she) ~3 (time|track|monitor|rewrite|police|read|check) my (breaks|lunch|emails|screen|toilet|
        bathroom|every)
      (he|she|@boss) (promised|swore) ... (never said|no memory|denies|took it back|doesnt recall|
        never promised)
      (approve|promise) ~4 (leave|day off|raise|promotion|holiday|shifts|hours) ... (now|never|denies|
        took it back)
      (1:1|one to one|one on one|appraisal) .. @hostile, @boss ~2 impossible to please
      @boss be [@very] (annoying|frustrating|useless|difficult|a pain|the worst)
      (okayed|approved|agreed) my (leave|holiday) ... (now|never)
      @boss (approved|promised) ... (today|now) (he|she) ~4 (doesnt|never|denies)`,
    concepts: {
      abuseOfPower: `
        (doesnt recall|never said|denies|denied|revoked|vetoed|overruled|backtracked|conveniently|cctv|
          tracker|tracking|monitoring|spy|screenshots|stopwatch|times my|timing my|timed my|every single|
          every hour|hourly|every email|watching me|rewrites|stand behind me|hovering|ccd on|favourite|
          @their mates|@their friends|@their buddies|@their nephew|@their niece|@their pet|nepotism|
          good shifts|unfair|unfairly|punishment|punish|retaliation|payback|replaceable|ultimatum|or else|
          @their way or|my commitment|everyones busy|time management|because i said|guilt|=banned|=bans|
          forbid|forbade|bereavement|webcam|dry cleaning|never promised|dont last|be ccd|in writing|
          find someone who|who writes my|remember who|proof|cameras|live location|to prove|how committed|
          my tips)
        (promised|swore|agreed to) ... (now|but|never|then|instead)
        (cut|dock|withhold|keep|pocket|deduct|change|cancel|scrap) my ~1 (pay|tips|wages|hours|shift|break|
          bonus|leave|holiday|commission|day off|rota|schedule|timesheet)
        (said|says) no, @not (let|allow|listen|care|believe|want to hear|want to know|back|approve|budge)
        (dock|penalise|penalize|demote|time|police) me, no (memory|recollection) of
        (give|put|stick) me [on] (every|all the|the worst|nights|weekends)
        (since|because) i (complained|raised|reported|spoke up|said no|refused), take my ~3 (off me|away)
        (tear|rip) up my, read my ~2 (aloud|out loud), (he|she) (said|says) (he|she) @not my
        (he|she|hed|shed) promised, never (committed|promised)`,
    },
    exceptions: `
      @boss ~3 (defend|back me|have my back|step in|stand up for|stick up for|praise|thank) ... (@hostile|
        in front of)
      (@client|@outsider) ~2 micromanage, (@client|@peer|@outsider) .. (@hostile|@slight)
      (ask for|demand|speak to|see|want|cc) (a|the|my) @boss, (@outsider|his|her) @boss, owner of (the|a)
      tell me (not to worry|not to stress|not to rush|to stop worrying|not to come in), shout out
      me (rant|vent), =owner ... (waiting room|vet|dog|cat|puppy), @iam not allowed`,
  },

  'colleague-friction': {
    certain: `
      @peer .. @hostile, @hostile ~3 (from|by) ~2 @peer, @quarrel ~1 [with|between|among] ~2 @peer
      @peer ~3 @quarrel, @sickOf ~2 @peer, @mistreated by ~2 @peer
      (@nasty|lazy|annoying|useless|difficult|unhelpful|gossipy|selfish) @peer
      @peer [be|can be] [being] [such] [a] [@very] (@nasty|lazy|unhelpful)
      (office|workplace|staff room|team|work) (politics|drama|gossip|bully)
      (backstabbing|backstabber|cliquey|clique|infighting|back stabbing|turf war|finger pointing|blame game)
      @peer ~4 (@rage|gossip|slack off|slacking|skive|shirk|snitch|blame|exclude|ignore me|refuse to|dump|
        lie|sulk|steal|poach|take credit|take the credit)
      @not (pull|do) @their (weight|share|part|bit|half|side work)
      (dump|palm|push|offload|fob) ~1 @their ~3 (on|onto|to) me, pick up ~2 slack, slag me off
      (steal|poach|nick|pinch|swipe|snake) my (lead|sale|client|customer|table|tip|commission|account|deal|
        regular)
      (issue|problem|trouble|difficulty|row|run in) with (a|my|the|one|this) @peer
      @not get (along|on) with ~2 @peer, @peer ~1 go (behind my back|over my head)`,
    likely: `
      @quarrel (with|over|between), @name .. @hostile, @name ~3 @rage
      (gossip|bitch|whisper|talk shit|talking|spread rumour|spread lies) ~1 about me
      leave @their ~4 (for|to) me, @not (speaking|talking) (to me|to each other|$)
      (at war|bad blood|backbiting), (exclude|ostracise|ostracize) me, (freeze|ice|shut|leave|cut) me out
      (snitch|rat|grass|tattle) on me, (excluded|left out) (from|of) ~2 (lunch|drinks|chat)
      make me look (bad|stupid), @not (invite|include) me
      (lunch|drinks|pub|coffee|chat|group) ~6 (without me|not telling me|@iam not in|@not invited|
        @nobody told me)
      (go|fall) (quiet|silent) when i, stop talking when i, report me to, go over my head
      (lot of|much|constant|full of) (gossip|drama|bickering), @nobody ~4 (talk|speak|sit) (to|with) me
      (think|act like) (hes|shes|theyre) (my @boss|in charge|the boss)
      (theyre|they be|everyone be) (whispering|gossiping|bitching|ignoring me)
      help (himself|herself|themselves) to my, say it to my face
      @peer be [@very] (annoying|useless|selfish|difficult|a pain), (left out|excluded|ignored) by ~1 @peer
      (go|fall) (quiet|silent) whenever i, spread (it around|rumours|lies|stories), ^ ~1 @hostile
      blame each other, stop (speaking|talking) to me, feel [@very] (left out|excluded)
      @peer ~2 spread (that|it), (be|keep) telling (people|everyone) (i|@iam), its war`,
    concepts: {
      colleague: `
        (@peer|@name|they all|everyone else|the others|the rest of them|two of them|the new guy)
        (the|our|a|^) ~1 @occupation`,
      misconduct: `
        (gossip|whisper|bitching|giggle|clique|snitch|tattle|stirring|telling everyone|told everyone i|
          telling people|lazy|vanish|disappear|skive|slacking|shirk|dodge|on @their phone|smoking shelter|
          walk off|swan|coasting|does nothing|long lunch|late again|nick|steal|hog|poach|pinch|swipe|
          help himself|reply all|ccd|cced|per my last|slag|badmouth|undercut|deny it|beneath him|pocket|
          hide|conveniently)
        leave ~5 (for|to) me
        (take|grab|keep|bag|eat|borrow|move|hide|use) (my|the good|the best|the easy|all the easy|
          all the good) ~1 (tools|van|lunch|food|milk|mug|chair|desk|locker|tables|leads|jobs|tickets|ones|
          shifts|trolley|kit|knife|knives|scissors|stuff|spot|tips|parking|charger|drill|clients|calls|
          routes)
        leave ~4 (mess|filthy|dirty|a tip|a state|trashed|empty|undone|unstocked|half done)
        @not [be] invited, (revert|overwrite|undo|delete|rearrange|redo) my
        (forget|fail) to (copy|cc|invite|tell|include) me
        (send|pass|push|dump) ~3 (to|on|onto) (me|my desk)
        (every time|whenever) (a|the|theres|it gets) ~1 (delivery|busy|rush|work)
        while i do (every|all|everything|the), scroll @their phone, pass it (round|around), @not asked $
        borrow my, correct me`,
    },
    exceptions: `
      (@boss|@client|@outsider) .. (@hostile|@quarrel|@slight)
      (@hostile|@quarrel) ~3 [with|from|by] ~2 (@boss|@client|@outsider)
      (friendly|healthy|fun|playful|good natured|good|silly) ~1 @quarrel
      @quarrel ... (good fun|friendly|good natured|no hard feelings|we laughed)
      (fight|argue) with ~2 (@system|@task|myself|excel), (merge|schedule|calendar|diary) (conflict|clash)
      in front of ~2 @peer, @stranger .. @hostile
      tell me (not to worry|not to stress|not to rush|to stop worrying), shout out
      me (rant|vent|swear|scream), (the|a) (man|woman|lady|father|mother) .. (@hostile|@rage)
      (cats|dogs|kids|children|students) ~1 (@quarrel|@rage)`,
  },

  'client-friction': {
    certain: `
      @client .. @hostile, @hostile ~2 (from|by) ~2 @client, @quarrel ~1 [with] ~2 @client
      @sickOf ~2 @client, @mistreated by ~2 (@client|@stranger)
      (@nasty|angry|irate|furious|difficult|demanding|entitled|unhappy|upset|drunk|grumpy|livid|screaming|
        annoying|impatient|picky|combative|pushy|mean|disgruntled|violent|worst) ~1 (@client|parent|
        relative)
      @client ~3 (@nasty|angry|irate|furious|livid|fuming|unhappy|mad|pissed|entitled|combative|not happy|
        from hell)
      @client ~5 (@rage|complain|abuse|insult|accuse|argue|demand|spat|punch|hit me|kick me|blame me|
        tear into|lay into)
      (complaint|abuse|earful|tirade|rant) from ~2 (@client|parent)
      (demand|ask|want|insist) ~3 (speak|talk) ~1 (a|the|my) manager
      demand ~2 (refund|manager|discount|compensation), (a|total|full|another) karen
      (deal|put up) with ~2 (rude|angry|difficult|abusive|entitled|drunk) (people|public)`,
    likely: `
      threaten ~3 (sue|lawyer|review|legal action), (refuse to|wont) pay
      (get|have) me (fired|sacked|struck off), take @their business, have to call security
      do you know who @iam, (leave|give) [me] ~1 (one|1) star, (walk|ran|left) ~1 without paying
      demand ~2 (free|redo|money back|apology), storm out without
      (i|he|she|they) pay (my|your) (wages|salary), @client [be] never (satisfied|happy)`,
    concepts: {
      client: `
        (@client|@stranger)
        (vendor|=owner|landlord|family|daughter|son|mum|dad|mother|father|member|user|visitor|drunk|
          table) (who|wants|wanted|demanded|came in|rang|called|emailed|kept|threatened|insisted|screamed|
          shouted|accused)
        ^ (=owner|dad|mum|mom|father|mother|grandad|grandma|driver|member|user)`,
      complaint: `
        (@rage|demand|insist|accuse|argue|corner me|snap @their fingers|click @their fingers|filming me|
          filmed me|storm in|storm out|march in|berate|swearing|complaint|complain|all caps|chargeback|
          dispute|one star|1 star|bad review|yelp|sue|the manager $|refund|haggle|lowball|angry|furious|
          irate|livid|fuming|raging|outraged|unreasonable|drunk|abuse|abusive|aggressive|entitled|
          impossible|nightmare|vile|earful|mouthful|nastier|ruder|angrier|deny|frustrated|upset|annoyed|
          rude|consequences|slam)
        my fault, @not (pay|accept|leave|take no|listen|calm down|stop shouting|believe me)
        (say|tell me|call) ~4 (useless|incompetent|a joke|a scam|a rip off|a disgrace|ruined|stupid|thieves|
          crooks|pathetic)`,
      demand: '(want|expect|ask for|ask me to|make me|have me|change @their mind|send back|reject)',
      excess: '(round|revision|version) @number, @many times, $ free $',
    },
    exceptions: `
      complain of, (be|so|very|really|super|more|stay|endlessly|incredibly) =patient
      @client ~2 (@boss|@peer), (@boss|@peer) .. (@rage|@slight), in front of ~1 @client
      (customer|client) =demand, shout out, @stranger i (job share|work|share)`,
  },

  criticism: {
    certain: `
      @got (criticised|criticized|scolded|reprimanded|blamed|berated|lectured|slated|rebuked|chastised|
        admonished|bollocked|reamed|lambasted|savaged|dinged|nitpicked|panned)
      @got (told off|chewed out|called out for|written up|dressed down|ripped apart|torn apart|picked apart|
        pulled up|marked down|ripped into|hauled in|raked over|torn to|ripped to)
      (criticise|scold|reprimand|blame|berate|lecture|chastise|rebuke|slate|nitpick|savage|shred) (me|my)
      (tell me off|chew me out|call me out for|call me out in|call me out on|call me out $|write me up|
        dress me down|pull me up|mark me down)
      (tear|rip|pick|pull) (my|me) ~3 (apart|to shreds|to pieces|to bits|a new one)
      (tear|rip|lay) into (me|my)
      (get|take) ~2 (bollocking|telling off|dressing down|a talking to|earful|write up|reprimand|flak|
        the blame|a lecture|criticism)
      (written|verbal|formal) warning, (below|@not meet) expectations
      (harsh|negative|bad|brutal|scathing|poor|critical|tough|rough|stinging|blunt|terrible|awful|
        damning) ~1 (feedback|appraisal|evaluation|critique|criticism|performance review)
      (say|apparently|somehow|like|decided) ~3 my fault
      (pin|blame|put) (it|this|the blame|everything) on me, expect (more|better) (from|of)
      disappointed (in|with) (me|my), (complain|complaint) ~2 (about|against) (me|my)
      (constant|constantly|always|nothing but|only) (criticism|criticise)`,
    likely: `
      @got (roasted|grilled|shredded|trashed|blasted|slammed for|yelled at for|shouted at for|called out|
        told off)
      (roast|trash|rubbish) (me|my), (needs|requires) improvement, covered in red, red (pen|ink)
      single me out, (in|into) trouble (for|with|over), accuse me of, make an example of me
      example of (what|how) not to
      (pull|take|call|haul|summon) [me] (aside|in|into) ~4 (about|over|for) (my|being)
      (make|tell) me [to] (redo|rewrite|do it again)
      (@not happy|@not impressed|unhappy|unimpressed) with (my|me)
      (yell|shout|snap|scream|have a go) at me (for|about my|over my)
      (child|kid|intern|monkey|apprentice|year old) (could|would) [have] (do|spot)
      told [that] (i|@iam|my) ~3 (too|lack|need to be|come across|@not), feedback be that (my|i|@iam)
      (call|describe) it ~3 @faulted
      fail (my|me on) ~2 (call|audit|observation|inspection|weld|assessment|review|check|qa)
      (@boss|@client|reviewer) ~3 (=hated|rejected|binned|slammed|trashed|tore up|crossed out|
        @not like) (my|it|the|every)
      did you (even|ever), my name ~3 (bottom|in red|circled|blame)
      (my ~3|it) (come|sent|bounced) back ~3 (comments|corrections|red|changes)
      @dozens (comments|corrections|edits) on my
      (say|tell me) (id|i had|ive|i) (made a mess|messed|ruined|botched|let)
      (pick|poke) holes in (my|everything|it)
      (torn|ripped|picked|pulled) (a new one|to shreds|to pieces|apart) (over|by|in|for|at|$)
      my name ~4 (cause|example), did you (read|test|check|run|proofread) (this|it)
      (told|said) it ~3 @faulted, came back marked
      ^ (blamed|criticised|criticized|scolded|reprimanded|told off|written up|bollocked|lectured|chewed out|
        pulled up for|pulled up on|marked down|called out for|called out in)
      (call|say|describe|tell me|told ~3|announce ~5|mark|rate|score|write|think|reckon) [that] (my|i|@iam|
        id) ~5 @faulted
      (call|describe|rate) me ~3 @faulted, tear (a strip|strips) off
      get a ~3 (lecture|firing|scolding) (from|about)
      (fresher|intern|junior|child) (will|would|could) ~2 better, over the coals
      ask [me] if (id|i had|i) ~1 (ever|even), pinned on me, got a warning $, got ~3 criticism`,
    concepts: {
      fault: `
        (mistake|error|typo|fault|complaint|corrections|concerns|rejected|redo|rewrite|do it again|
          start again|start over)
        @faulted, (done|did|doing) (badly|wrong|poorly)`,
      assessment: `
        (feedback|=review|reviewer|appraisal|evaluation|evals|critique|crit|observation|observer|=comments|
          qa score|mystery shopper|auditor|assessor|examiner|moderator|referee|postmortem|scorecard|verdict|
          write up)
        (score|rate|mark|grade|flag|describe|label|brand) (me|my), call (my|me|it|the)
        (pull|take) me (aside|to one side), (told|tell me) [that] (i|@iam|my|id|ive)
        (@boss|@client|inspector|judge|senior|trainer|mentor|qc|qa) ~6 (=said|says|wrote|told me|thinks|
          reckons|described|commented|announced|pointed out)`,
      remark: '(=said|says|=called|told|wrote|reckons|thinks|according to|apparently|comment|note|email)',
      ownWork: '(my|mine|@iam|me)',
    },
    exceptions: `
      (blame|criticise|berate|scold) myself, i (blame|criticise|scold|think|find|say|feel) ~4 (my|@faulted)
      (give|deliver) [him|her|them|some|a|@name] (harsh|negative|tough|blunt|critical) feedback
      (he|she|they|@peer|intern) @got
      (great|good|positive|glowing|lovely|helpful|useful|kind|nice|constructive) ~1 (feedback|review|
        comments|appraisal|observation)
      (i|^) (give|wrote|left|did|sent) ~3 (feedback|review|comments|appraisal|evaluation)
      (9|90|95|96|97|98|99|100|5|10) (%|out of|star)
      (bad|rough|slow|terrible|awful|cold|flat) (day|week|night|morning|weather|news|shift|tyre|time|
        afternoon)
      (feel|not) (bad|terrible|awful|useless)
      (pay|benefits|salary|weather|traffic|coffee|parking|economy|wifi) be ~1 @faulted
      (and|she|he|@boss) took the (flak|blame|heat), told me about, (vague|unclear|confusing) @brief
      (^|be|its) my [own] (mistake|fault|error), (ear|head|back|feet|eyes|neck) hurt`,
  },

  overlooked: {
    certain: `
      (unappreciated|underappreciated|undervalued|unacknowledged|thankless|unthanked|uncredited|sidelined|
        unrewarded)
      under (appreciated|valued), (feel|@iam|always) [@very] (overlooked|invisible|ignored|unheard|unseen)
      @got (passed over|talked over|skipped over), passed over (for|again), take [me] for granted
      go (unnoticed|unrecognised|unrecognized), (take|get|steal|claim|grab|hog) [the|full] credit
      credit go to
      (no|zero|without|without any|not even|not one|not a single|not a word of|not so much as|never a|
        little|lack of) [a|any] (credit|recognition|thank you|acknowledgement|acknowledgment|appreciation|
        praise)
      (zero|without|not even a|not a word of|get no|and no) thanks
      (@nobody|@not) [has|once] (thank|acknowledge|credit|appreciate|recognise|value|mention) (me|my|
        employees|staff|hard work)
      @nobody ~1 (say thank|thanked|acknowledged|ask my|ask for my)
      @not (get|be|feel|receive) ~2 (credit|recognition|recognised|thanked|thanks|thank you|mention|
        acknowledged|appreciated|valued|consulted|listened to|rewarded)
      (present|pass off|pitch|claim|sell|submit|share|use|send|hand in|pass) ~1 my ~5 as (@their|hers|
        theirs)
      (steal|nick|pinch) my (idea|work|thunder|slides), put @their [own] name on
      my name ~3 (@not|missing|nowhere|left off|removed|dropped|taken off)
      forget to (mention|thank|credit) me
      (ignore|dismiss|overlook|skip|brush off|disregard) my ~1 @contribution
      my ~1 @contribution ~4 (ignored|dismissed|overlooked|brushed|unnoticed|nowhere|skipped|forgotten|
        buried)
      (@not get|miss out on|lose out on|turned down for|denied) (the|a|my) (promotion|raise|pay rise|bonus)
      someone i trained, deaf ears, (as if|like) i @not (spoken|there|exist|said|in the room)
      (part of the|@iam|like) furniture
      (hard work|effort|contribution|loyalty|good work) ~3 (@not|never|rarely|seldom) ~1 (recognised|
        rewarded|appreciated|noticed|valued|acknowledged)
      (@not|never) (value|appreciate|recognise|reward) (their|its|the|your) (employees|staff|people|workers|
        work)
      (promotion|job|role|position|award|raise) (instead of|over|ahead of) me`,
    likely: `
      @nobody ~1 (notice|listen|said a word|looked at it|read it|opened it|remember|sees)
      (talk|speak) over me, (invisible|crickets|afterthought|passed over), guess who (get|@not)
      not so much as a, ^ (forgotten|overlooked|ignored|skipped) (at|in|for|by|again)
      @not invited to ~3 (@meeting|launch|presentation|pitch|my own)
      (talk|shout) (to|into) (the|a) [brick] (wall|void)
      (promotion|role|position|job|award|bonus|spot|slot|opportunity|lead|@credit|trip|project|byline|
        shifts|account) ~3 (=went|goes|=go|going|be given) to
      (everyone|every ~1|all|whole team) ~6 (except|but|apart from|bar) (me|mine|ours) $, $ never me $
      (hire|bring in) ~1 (outside|external|externally)
      without (asking|consulting|considering|mentioning|crediting) me
      (say|repeat|suggest) (the same|the exact same|my) (idea|point)
      (might|may) as well ~4 (invisible|wall|ghost|plant|furniture|wallpaper|there|exist|mute|void)
      (get|spell|spelt) my name wrong, @not (know|remember) my name, hand up ~4 (entire|whole|all|for)
      ^ my ~1 $ @their ~1 $, @other (get|take) the ~1 @credit, none of (the @credit|it count)
      ^ no thanks for
      (ask|pick|choose|send|invite|promote|went with) ~6 (rather than|instead of|ahead of|over) me
      name @not (on|in) the, my name (fell off|came off|vanished|disappeared)
      (walk|look) [right] (past|through) me, not (mentioned|named|credited|thanked) (once|anywhere|at all)
      @not (asked for my|consulted|considered for|shortlisted|acknowledged)
      (name|credit|mention|thank|quote) only (the|him|her|them|@name)
      only (name|credit|mention|thank) (the|him|her|them|@name), feel like a (ghost|nobody|number|cog)
      (just|only) (a number|a cog), @other got the ~2 i ~2 (promised|wanted|applied|earned)
      as if it be (his|hers|theirs)
      (hand|give) it to (his|her|the new) ~1 (buddy|mate|friend|nephew|favourite|guy|girl|hire)
      put (it|that) down to (the|luck), (know|forget|remember) [that] i exist
      not in the (acknowledgements|credits|announcement), ^ ~2 (take|got) the ~3 (credit|applause)
      of the (month|year) =went to, (pitch|present|claim|pass) it [off] as (his|hers|theirs|her own)
      under (@name|@their) (byline|name), hand raised, say the same and, @other ~2 present my ~4 as
      give my ~2 to (his|her|@name|the new), @nobody care (what i|about my)`,
    concepts: {
      ownEffort: `
        (i|who|^|id|ive) [have] (built|wrote|ran|designed|organised|organized|trained|led|directed|planned|
          found|made|created|drafted|prepared|researched|developed|set up|came up with|brought in|did the|
          carried|covered|fixed|solved|saved|landed|closed|spotted|caught|shot|cooked|stayed|worked|spent|
          flagged|raised|suggested|proposed|pitched|brought up|said it|said the|warned|applied|asked to|
          volunteered|been asking|been here|been running|sent|shared|presented)
        my [own] ~1 (@contribution|@task|design|recipe|special|dish|words|fix|plan|concept|numbers|data|
          findings|story|sale|deal|lead|client|scheme|display|resources|hand up|anniversary)
        @count (year|month) (of|here|in|at|without|service|acting)
        (@task|@contribution) i (spent|wrote|built|made|worked), @i @pastVerb (all|every|most of|the whole)
        @nth (suggestion|idea|proposal)`,
      reward: `
        (thanked|thanks|thank you|praise|congratulated|credit|applause|shoutout|shout out|award|prize|
          trophy|promoted|promotion|byline|authorship|author|glory|bonus|=raise|flowers|voucher|commission|
          mention|speech|toast|newsletter|acknowledgements|announcement|employee of the|the role|
          the position|conference|the course|the trip|invite|invitation|chocolates|gift|write up)`,
      otherRecipient: `
        (=went|goes|given|gave it|gave|handed|awarded|credited|offered|attributed) ~3 to (@other|the new|
          a guy|a man|an external|the @boss|the @occupation|his|her|him|them)
        (@other|they|someone else|new guy|new hire|newbie|guess who|sales|surgeon) ~1 (get|took|takes|
          received|accepted|collected|won|be given) (the|it|thanked|praised|promoted|picked|chosen)
        (thanked|praised|congratulated|credited|promoted|picked|chose|applauded|named) (him|her|them|@name|
          @peer|the|everyone|someone|a guy|sales)
        (as|be|its) (@their|hers|theirs) [own] (idea|work|$)
        (say|tell ~2|claim|as if|like|think) (he|she|hed|shed) [had] (done it|made it|written|built|
          organised|found|designed|thought of|spotted|fixed|solved|led)
        (@their|someone elses) name
        (he|she|@name|@peer|a man|a guy) ~1 (say|repeat|suggest) (it again|it louder|it at|it and|the same)
        (logged|filed|booked|listed|published|went out|put) ~3 under
        (someone|guy|girl|kid|person) (i trained|who started|who joined|whos been here)
        my ~4 as (his|hers|theirs), (gifts|flowers|cards|chocolates|@credit) for the ~1 (@occupation|@boss)
        (@peer|@name|sales) get ~2 for, (joined|started|hired) after me, (speeches|toast) for the
        (update|newsletter) ~4 paragraph`,
      omission: `
        (not|never|except|but|apart from|bar|minus) (me|mine) $
        @not (mention|name|list|include|invite|consider|shortlist|interview|pick|choose|tag|copy|told)
        nothing for (me|the), (me|mine) $ nothing, found out (from|on|via|through), @not =asked
        nothing about`,
      noResponse: `
        (ignored|unnoticed|unread|unopened|silence|no reply|no response|no reaction|no comment|no thanks|
          moved on|next item|shelved)
        @nobody ~2 (notice|read|say|reply|respond|care|look|open|listen|mention|ask|react|hear|remember)
        @not even (notice|look|read|open|glance|ask|consider|reply|a|get a|turn up|say), (^|and) nothing $
        (skipped|dropped|tabled|parked|buried) it, without a (word|glance|mention|thank)
        never (heard back|got to it|came up), @nobody ~2 (realise|can tell)`,
    },
    exceptions: `
      (i|we|finally|actually) (get|take) [the|full] credit, credit (card|note|check|score|limit|control)
      i (overlooked|ignored|thanked|praised)
      @i get ~2 (promoted|promotion|award|shoutout|shout out|praised|thanked), i left (off|out)
      @other (thanked|praised|congratulated|promoted|credited) (me|my)`,
  },
};
