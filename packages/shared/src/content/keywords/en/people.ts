import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `
      @boss .. @hostile, @hostile ~2 (from|by) ~2 @boss, @quarrel ~2 [with] ~2 @boss
      @boss and i ~3 (@quarrel|disagree), with ~1 @boss ~4 @quarrel, @sickOf ~2 @boss, @mistreated by ~2 @boss
      (@nasty|controlling|unfair|unsupportive|moody|angry|bullying) [new|line] @boss
      @boss [be|can be|get] [being] [such] [a|an] [@very|total|complete] (@nasty|unfair|controlling|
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
      @boss ~3 (@not care about|@not give a|treat me like|treat us like|hate me|out to get|play favourites|
        has favourites|talk down)
      (issue|problem|trouble|difficulty|disagreement|row|run in) with (my|the|our) [new] @boss
      @not get (along|on) with (my|the) @boss`,
    likely: `
      (he|she) ~3 (time|track|monitor|rewrite|police|read|check) (my|our) (breaks|lunch|emails|screen|toilet|
        bathroom|every)
      (approve|promise) ~4 (leave|day off|raise|promotion|holiday|shifts) ... (now|never|denies|took it back)
      (1:1|one to one|one on one|appraisal) .. @hostile
      (@cant do anything right|nothing i do be ~2|never good enough|impossible to please) ~1 (for|
        with) ~1 @boss
      promised me (the|more|a) (hours|shifts|raise|promotion|role|job|day off) (and|but|then)`,
    concepts: {
      abuseOfPower: `
        (promised|swore|agreed to) ... (now|but|never|then|instead)
        (doesnt recall|doesnt remember|never said|never agreed|denies|denied|revoked|vetoed|overruled|
          backtracked|u turned|conveniently)
        (cctv|tracker|tracking|monitoring|spy|spying|screenshots|stopwatch|keystrokes|bathroom break|
          toilet break|loo break|times my|timing my|timed my|every single|every hour|hourly|every little|
          every email|every move|watches me|watching me|rewrites|stand behind me|stand over me|check up on|
          hovering|green dot|copied on|ccd on)
        (favourite|golden boy|golden girl|golden child|@their mates|@their friends|@their buddies|
          @their nephew|@their niece|@their pet|nepotism|worst shifts|worst jobs|worst route|good shifts|
          unfair|unfairly|punishment|punish|retaliation|payback|out of spite|on purpose|double standard)
        without (asking|telling|warning|notice|consulting), (take|took|pull|kick|drop) me (off|from)
        (cut|dock|withhold|keep|pocket|deduct|change|cancel|scrap) (my|our) ~1 (pay|tips|wages|hours|shift|
          break|bonus|leave|holiday|commission|day off|rota|schedule|timesheet)
        if (i|you|we) (dont like|cant handle|cant cope|want to keep|value)
        (replaceable|ultimatum|or else|@their way or|know my place|not paid to|find another job|
          theres the door|where the door|plenty of people|my attitude|my commitment|my loyalty|team player|
          dont bother coming|everyones busy|time management|because i said|because he said|because she said|
          end of discussion|guilt)
        (make|force|order|pressure|pressurise|expect) (me|us) (to|come|work|stay|clean|apologise|sign|redo|
          beg|stand|feel|look|lie|cancel)
        (said|says) no
        @not (let|allow|listen|care|believe|want to hear|want to know|back|approve|budge)
        (=banned|=bans|forbid|forbade)
        (demand|want) ~2 (proof|doctors note|sick note|death certificate)
        (cancel|skip|move) (my|our) ~1 (1:1|one to one|one on one|review) (again|for the)
        (shut|shoot|shot|wave|brush|fob) me (down|off|away)
        (dock|=fined|penalise|penalize|demote|bench) me, no (memory|recollection) of
        (keep|pocket|skim|take) (our|my|the) ~1 tips
        (timing|timed|follow|following|watch|shadowing|police|policing) me
        (be|being) (ccd|copied|cced), (rewrote|redid|reworded) my
        @their ~1 (buddies|mates|cronies|pals|favourite)
        (give|put|stick) me [on] (every|all the|the worst|the shit|the crap|nights|weekends)
        since i (joined the union|complained|raised|reported|spoke up|said no|asked for|got pregnant|
          announced)
        (funeral|bereavement|miscarriage|chemo|surgery) ... (asked if|asked whether|could it|reschedule|
          cover first|proof)
        (camera|timestamps|webcam|gps|dashcam|bag check|bag search)
        (took|take|taken) my ~3 (off me|away)
        (rewrote|changed|moved|rigged|cut|capped) the (commission|bonus|tips|targets)
        (make|made) me (show|prove|ask|bring|pay|wait|explain|account|empty|read|wear|call|fetch|run|pick up|
          collect)
        (dry cleaning|personal errands|school run|@their coffee|@their lunch|@their dog)
        instead of using my name, nothing to hide, (hold|held|dangle) ~3 over (me|my head)
        because i (said no|refused|turned him down|complained|wouldnt)
        never promised, (wash|clean|park|walk) @their (car|dog), (give|gave) me the worst
        why i be (in the toilet|in the loo|in the bathroom|away from|offline|idle|not at my)
        (tore|ripped) up my`,
    },
    exceptions: `
      @boss ~3 (defend|back me|have my back|step in|stand up for|stick up for|praise|thank) ... (@hostile|
        in front of)
      (@client|@outsider) ~2 micromanage, (@client|@peer) .. @slight, boss (fight|battle|level)
      (ask for|demand|speak to|see|want|cc) (a|the|my) @boss
      (@client|@peer|@outsider) .. @hostile
      (wifes|husbands|sisters|brothers|friends|partners|mums|moms|dads|sons|daughters|girlfriends|boyfriends|
        flatmates|roommates|neighbours|his|her) @boss
      tell me (not to worry|not to stress|not to rush|to stop worrying|to stop apologising|not to come in)
      owner of (the|a)
      ^ =owner ... (waiting room|xray|vet|dog|cat|puppy|we charge)
      shout (out|outs), me (rant|vent|swear|scream)`,
  },

  'colleague-friction': {
    certain: `
      @peer .. @hostile, @hostile ~3 (from|by) ~2 @peer, @quarrel ~1 [with|between|among] ~2 @peer
      @peer ~3 @quarrel, @sickOf ~2 @peer, @mistreated by ~2 @peer
      (@nasty|lazy|annoying|useless|difficult|unhelpful|gossipy|selfish) @peer
      @peer [be|can be] [being] [such] [a|an] [@very] (@nasty|lazy|unhelpful)
      (office|workplace|staff room|team|work) (politics|drama|gossip|bully)
      (backstabbing|backstabber|cliquey|clique|infighting|back stabbing|turf war|finger pointing|blame game)
      @peer ~4 (@rage|gossip|slack off|slacking|skive|shirk|snitch|blame|exclude|ignore me|refuse to|dump|lie|
        sulk|steal|poach|take credit|take the credit)
      @not (pull|do) @their (weight|share|part|bit|half|side work)
      (dump|palm|push|offload|fob) ~1 @their ~3 (on|onto|to) @me
      pick up ~2 slack, slag me off
      (steal|poach|nick|pinch|swipe|snake) my (lead|sale|client|customer|table|tip|commission|account|deal|
        regular)
      (issue|problem|trouble|difficulty|row|run in) with (a|my|the|one|this) @peer
      @not get (along|on) with ~2 @peer
      (toxic|hostile|bitchy|catty|cutthroat|cut throat) (team|coworker|colleague|people|staff)
      (mean girls|high school drama|boys club), culture of (gossip|bullying|backstabbing)
      @peer ~1 (go|went) (behind my back|over my head)`,
    likely: `
      @hostile, @quarrel (with|over|between)
      (gossip|bitch|whisper|talk shit|talking|spread rumour|spread lies) ~1 about me
      leave @their ~4 (for|to) @me, @not (speaking|talking) to (me|each other)
      (excluded|left out) (from|of) ~2 (lunch|drinks|group chat)
      (exclude|ostracise|ostracize) me, (freeze|froze|ice|shut) me out, (snitch|rat|grass|tattle) on me
      blame each other, each others throats, make me look (bad|stupid)
      (lunch|drinks|pub|coffee|chat|group) ~4 without me, @not (invite|include) me
      (go|went|fall) (quiet|silent) when i, stop talking when i
      (group chat|whatsapp group|chat) ~3 (im not in|i be not in)
      (report|reported) me to, go over my head
      (go|run|went) [straight] to (the|my|our) @boss (about|instead|behind|to complain)
      (walk|come|came) (in|into) ~4 (go|fall) (quiet|silent)
      (they all|everyone|whole team|the others) (went|go) (to|for|out) ... (instagram|facebook|photos|
        found out|nobody told|wasnt asked|not me)
      and i @not (speaking|talking)
      (lots of|lot of|much|constant|full of) (gossip|drama|backbiting|bickering)
      @name ~3 (@hostile|@rage)
      @name ... call me (a crybaby|a snitch|a grass|precious)
      (and|they) (left|leave|leaving) me out
      (sick of|tired of|fed up of|always|still|done) carrying (@name|@peer|him|her|them)
      (thinks|acts like|acting like) (hes|shes|theyre) (my boss|in charge|the boss|my manager|my supervisor)
      @nobody ~4 (talk|speak|sit) (to|with) me
      (theyre|they are|they were|everyones|everyone be) [all] (whispering|gossiping|bitching|ignoring me|
        talking about me)
      *s being (weird|funny|off|frosty|snippy) with me
      (backend|frontend|sales|ops|kitchen|qa|design|dev|marketing|finance|nights|days) [be] not speaking
      (@peer|@name) (corrected|contradicted|embarrassed|undercut|overruled) me in front`,
    concepts: {
      colleague: `
        (@peer|@name)
        (they all|everyone else|the others|the rest of them|two of them|the new guy|the new girl)
        (the|our|a|^) ~1 @occupation`,
      misconduct: `
        leave ~5 (for|to) @me, leave @me (to|with|holding|alone|the|all), (clean|clear|tidy|mop|pick) up after
        not @their (job|problem|turn|patient|table|section|area)
        (gossip|spreading rumours|whisper|bitching|giggle|heard my name|clique|snitch|tattle|stirring|
          telling everyone|told everyone about my|told everyone i|telling people|going round saying)
        (lazy|vanish|disappear|skive|slacking|shirk|dodge|on @their phone|smoke break|smoking shelter|
          vape break|sneak off|sneak out|slope off|walk off|wander off|swan|coasting|freeload|does nothing|
          did nothing|do sod all|lift a finger|long lunch|late again|left early again|leaves early)
        (nick|steal|hog|poach|pinch|swipe|help himself|help herself|keep taking|cherry pick)
        (take|grab|keep|bag|ate|eat|borrow|move|hide|use) (my|the good|the best|the easy|all the easy|
          all the good) ~1 (tools|van|lunch|food|milk|mug|chair|desk|locker|tables|leads|jobs|tickets|ones|
          shifts|trolley|kit|knife|knives|scissors|stuff|spot|tips|parking|charger|drill|clients|calls|routes)
        (leave|left) ~4 (mess|filthy|dirty|a tip|a state|trashed|empty|undone|unstocked|half done)
        (reply all|ccd|cced|copied in|per my last)
        @not (help|share|hand over|restock|refill|clean|swap|pass on|cooperate|answer my|tell me about)
        @not [be] invited, (took|take|claim) [the|all the] credit, guess who (had|has|got) to
        (revert|overwrite|undo|delete|rearrange|redo|change|touch) my (commits|changes|work|code|files|
          display|settings|setup)
        leave (every|all the|the) ~2 (full|empty|dirty|undone|unwashed)
        without (a word|asking|telling me)
        (forgot|forgets|forgetting|failed) to (copy|cc|invite|tell|include|loop) me
        (took|takes|nabbed|grabbed) (the|my) (sale|commission|tip|booking|byline)
        (slagging|badmouthing|moaning about|sniping at|undercutting)
        (used|finished|took) the last of my, (denied|denies) it`,
    },
    exceptions: `
      (@boss|@client|@outsider) .. (@hostile|@quarrel|@slight)
      (@hostile|@quarrel) ~3 [with|from|by] ~2 (@boss|@client|@outsider)
      (friendly|healthy|fun|playful|good natured|good|silly) ~1 @quarrel
      @quarrel ... (good fun|friendly|good natured|no hard feelings|we laughed)
      (fight|argue) with ~2 (@system|@task|myself|excel)
      (merge|schedule|scheduling|calendar|diary) (conflict|clash)
      in front of ~2 @peer, @stranger .. @hostile
      (with|and|to|for|thank) (@name|@peer) ... (good laugh|lovely|fun|nice)
      tell me (not to worry|not to stress|not to rush|to stop worrying)
      (he|she|they|just|and) =laughed (about|together|so|until|with|a lot|all)
      (keep|kept) (me|us) (sane|going|laughing), shout (out|outs)
      (pigeons|cats|dogs|birds|seagulls|kids|children|toddlers|pupils|students|residents) ~1 (@quarrel|@rage)
      me (rant|vent|swear|scream)`,
  },

  'client-friction': {
    certain: `
      @client .. @hostile, @hostile ~2 (from|by) ~2 @client, @quarrel ~1 [with] ~2 @client
      with ~1 @client ~4 @quarrel, @sickOf ~2 @client, @mistreated by ~2 (@client|@stranger)
      (@nasty|angry|irate|furious|difficult|demanding|entitled|unhappy|upset|drunk|grumpy|livid|screaming|
        annoying|impatient|picky|combative|pushy|mean|disgruntled|violent|worst) ~1 (@client|parent|relative)
      @client ~3 (@nasty|angry|irate|furious|livid|fuming|unhappy|mad|pissed|entitled|combative|not happy|
        from hell)
      @client ~5 (@rage|complain|abuse|insult|accuse|argue|demand|spat|punch|hit me|kick me|blame me|blame us|
        tear into|lay into)
      (complaint|abuse|earful|tirade|rant) from ~2 (@client|parent)
      (demand|ask|want|insist) ~3 (speak|talk) ~1 (a|the|my) manager
      demand ~2 (refund|manager|discount|compensation), (a|total|full|another) karen
      (deal|dealing|put up) with ~2 (rude|angry|difficult|abusive|entitled|drunk) (people|public)`,
    likely: `
      threaten ~3 (sue|lawyer|review|legal action), (refuse to|wont) pay
      (get|have) me (fired|sacked|struck off), take @their business
      (security|police) ~3 (escort|remove|walk) (him|her|them)
      (had to|have to) call security, (pay|pays) (my|your) (wages|salary), do you know who i am
      (left|leave|gave|give) [us|me] ~1 (one|1) star, (walked|walk|ran|left) ~1 without paying
      (@nasty|drunk|difficult|demanding|angry) (table|party of|booking|fare|group of)`,
    concepts: {
      client: `
        (@client|@stranger)
        (vendor|=owner|landlord|family|daughter|son|mum|dad|mother|father|member|user|visitor|drunk|
          table) (who|wants|wanted|demanded|came in|rang|called|emailed|kept|threatened|insisted|screamed|
          shouted|accused)
        ^ (=owner|dad|mum|mom|father|mother|grandad|grandma|driver|member|user)`,
      complaint: `
        (@rage|demand|insist|accuse|argue|corner me|snap @their fingers|click @their fingers|whistle at|
          filming me|filmed me|storm in|storm out|march in|lecture me|berate|swearing)
        (complaint|complain|escalate|all caps|in capitals|chargeback|dispute|one star|1 star|bad review|
          nasty review|stinking review|trash us|yelp|report me|sue|ombudsman|trading standards|my name and|
          the manager $|refund|money back|no tip|stiffed|haggle|lowball)
        (angry|furious|irate|livid|fuming|raging|outraged|unreasonable|drunk|abuse|abusive|aggressive|
          entitled|impossible|nightmare|vile|red in the face|earful|mouthful|both barrels)
        (my|our) fault, send ~3 back (twice|three|again|#)
        @not (pay|accept|leave|take no|listen|calm down|stop shouting|believe me)
        (say|tell me|call) ~4 (useless|incompetent|a joke|a scam|a rip off|a disgrace|ruined|stupid|thieves|
          crooks|pathetic)
        (remade|redid|redo|remake|repainted|recut) ~3 @many times
        (says|claims|claiming|reckons|insists|swears) (i|we) (broke|scratched|ruined|damaged|lost|stole|
          overcharged|caused)
        (nastier|ruder|angrier|abusive messages|threatening messages)`,
      demand: '(want|expect|ask for|ask me to|make me|have me|change @their mind|send back|reject)',
      excess: `
        (for free|for nothing|same budget|same price|no extra|half price|half the price|by tomorrow|overnight|
          from scratch|all over again|after approving|after signing|already approved|no receipt|
          without a receipt|after closing|right now|immediately|yet another)
        (round|revision|version) (#|@many), @nth (round|revision|time|redo|change), @many times`,
    },
    exceptions: `
      complain of
      (be|so|very|really|super|more|stay|endlessly|incredibly) =patient
      @client ~2 (@boss|@peer), (@boss|@peer) .. (@rage|@slight), in front of ~1 @client
      (customer|client) =demand, hostile witness, shout (out|outs)`,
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
      (tear|rip|pick|pull) (@my|me) ~3 (apart|to shreds|to pieces|to bits|a new one)
      (tear|rip|lay) into (me|my), (tear|rip|pick) apart my
      (get|take) ~2 (bollocking|telling off|dressing down|a talking to|earful|write up|reprimand|flak|
        the blame|a lecture|criticism)
      (written|verbal|formal) warning, (below|@not meet) expectations
      (harsh|negative|bad|brutal|scathing|poor|critical|tough|rough|stinging|blunt|terrible|awful|
        damning) ~1 (feedback|appraisal|evaluation|critique|criticism|performance review)
      (say|apparently|somehow|like|decided) ~3 my fault
      (pin|blame|put) (it|this|the blame|everything) on me
      expect (more|better) (from|of), disappointed (in|with) (me|my)
      (complain|complaint) ~2 (about|against) (me|my)
      (constant|constantly|always|nothing but|only) (criticism|criticise|criticised)
      find fault with (me|my|everything), read [me] the riot act, tear (a strip|strips) off
      (haul|rake|drag) [me] over the coals, (rap|slap) on the (knuckles|wrist)
      (put|placed) on ~1 (action plan|support plan|capability)
      name and shame`,
    likely: `
      @got (roasted|grilled|shredded|trashed|blasted|slammed for|yelled at for|shouted at for)
      (roast|trash|rubbish) (me|my), (needs|requires) improvement, covered in red
      (in|into) trouble (for|with|over), accuse me of
      (pull|take|call) [me] (aside|in|into) ~4 (about|over|for) (my|being)
      (make|tell) me [to] (redo|rewrite|do it again)
      (@not happy|@not impressed|unhappy|unimpressed) with (my|me)
      (yell|shout|snap|scream|have a go) at me (for *ing|about my|over my)
      question my (competence|judgement|judgment|commitment|ability|work)
      (child|kid|intern|monkey|year old) could [have] do, my name ~3 (cause|blame|bottom)
      told [that] (i|im|my) ~3 (too|lack|need to be|come across|@not)
      (call|say|describe|tell me|told|mark|rate|score|shout|think) [that] (@my|i|im|me|it) ~5 @faulted
      single me out, red (pen|ink)
      (pull|take|call|haul|summon) me (aside|into the office|into @their office|to one side) ... (my|too|
        need to|not)
      (fail|failed|flunked) (my|me on) ~2 (call|audit|observation|inspection|weld|assessment|review|check|qa)
      (made|make) an example of me
      (@boss|@client|reviewer) ~3 (=hated|rejected|binned|slammed|trashed|tore up|ripped up|crossed out|
        @not like) (my|it|the|every)
      (ask|asked) [me] (if|whether) (id|i had|i) ~1 (ever|even|actually)
      my ~3 (come|came|sent|bounced) back ~3 (comments|corrections|red|notes|changes)
      ## (comments|corrections|changes|edits|notes) on my
      (=sent|returned|threw|bounced|kicked|handed) (it|my ~2) back with
      (returned|marked up|annotated) my ~2 with, my name ~3 (bottom|in red|circled)
      point out (what|everything) (i|you|we) (do|did|get|got) wrong
      (example|demonstration|lesson) of (what|how) not to
      feedback be that (my|i|im)
      ^ (told|was told|got told) my ~2 (be|look|sound) ~3 (bit|too|like|not)
      (said|says|told me) (id|i had|ive|i) (made a mess|made a hash|messed|ruined|botched|let)
      ^ (blamed|criticised|scolded|reprimanded|told off|written up|bollocked|lectured|chewed out|
        pulled up) (for|over|about|by|on|again)
      (torn|ripped) a new one, (pick|poke) holes in (my|everything|it|every), @got called out (in|on|by|over)
      my ~1 (be|got) (graded|rated|marked|scored|judged|deemed|called|labelled|described as) ~1 @faulted
      (say|reckon) my ~2 be ~2 @faulted
      (made|make) me (take|rip|tear|strip|knock|unpick|pull) ~3 (down|out|apart|off)`,
    concepts: {
      fault: `
        @faulted
        (mistake|error|typo|fault|complaint|corrections|concerns)
        (rejected|redo|rewrite|do it again|start again|start over)
        (should|shouldve) [have] (know|known|be faster|be able|caught|done)
        (need|have|got) to be (more|less|faster|quicker|better)
        (#|one|two) (out of|star), (done|did|doing) (badly|wrong|poorly)
        (my|every) (flaws|faults|failings|shortcomings|weaknesses)`,
      assessment: `
        (feedback|=review|reviewer|appraisal|evaluation|evals|critique|crit|observation|observer|=comments|
          qa score|call audit|mystery shopper|auditor|assessor|examiner|moderator|referee|postmortem|
          scorecard|verdict|write up|learning walk|spot check)
        (score|rate|mark|grade|flag|describe|label|brand) (me|my)
        (call|called) (my|me|it|the), (pull|take) me (aside|to one side)
        (told|tell me) [that] (i|im|my|id|ive)
        (@boss|@client|inspector|judge|senior|trainer|mentor|qc|qa) ~6 (=said|says|wrote|told me|thinks|
          reckons|described|commented|announced|pointed out)
        apparently (i|im|my), names me`,
      remark: `
        (=said|says|=called|told|wrote|reckons|thinks|according to|apparently|comment|note|email|pointed out)`,
      ownWork: '(my|mine|i be|im|me)',
    },
    exceptions: `
      (blame|criticise|berate|scold) myself
      i (blame|criticise|scold|think|find|say|feel) ~4 (my|@faulted)
      (give|deliver) [him|her|them|some|a|@name] (harsh|negative|tough|blunt|critical) feedback
      (he|she|they|@peer|intern) @got
      (great|good|positive|glowing|lovely|helpful|useful|kind|nice|constructive) ~1 (feedback|review|comments|
        appraisal|observation)
      (i|^) (gave|give|wrote|left|did|sent) ~3 (feedback|review|comments|appraisal|evaluation)
      (9|90|95|96|97|98|99|100|5|10) (%|out of|star), my [own] (mistake|fault|error)
      (bad|rough|slow|terrible|awful|cold|flat) (day|week|night|morning|weather|news|shift|tyre|time|
        afternoon)
      (feel|not) (bad|terrible|awful|useless)
      (pay|benefits|salary|weather|traffic|coffee|parking|economy|wifi) be ~1 @faulted
      feedback be that ~6 (@praise|great|excellent|good|strong|clear)
      (and|she|he|@boss) took the (flak|blame|heat), told me [all] about
      (give|gave|got|get|gives) [me] the worst, (a|the|my|their|her|his|new|that) (flat|cold)
      flat (out|tyre|tire|pack|roof|rate|white), too (cold|hot|early|far), cold (call|room|store|weather)
      (vague|unclear|confusing) @brief, earful from ~1 (@client|parent), if (i|you) dont like it
      (tore|ripped) up my (leave|holiday|request)`,
  },

  overlooked: {
    certain: `
      (unappreciated|underappreciated|undervalued|unacknowledged|thankless|unthanked|uncredited|sidelined|
        unrewarded)
      under (appreciated|valued)
      (feel|im|always) [@very] (overlooked|invisible|ignored|unheard|unseen)
      @got (passed over|talked over|skipped over), passed over (for|again), take [me] for granted
      go (unnoticed|unrecognised|unrecognized)
      (take|get|steal|claim|grab|hog) [all] [the|full] credit
      credit go to
      (no|zero|without|without any|not even|not one|not a single|not a word of|not so much as|never a|little|
        lack of) [a|any] (credit|recognition|thank you|acknowledgement|acknowledgment|appreciation|praise)
      (zero|without|not even a|not a word of|get no|and no) thanks
      (@nobody|@not) [even|ever|has|once|really] (thank|acknowledge|credit|appreciate|recognise|value|
        mention) (me|my|us|our|employees|staff|hard work)
      @nobody ~1 (say thank|thanked|acknowledged|ask my|ask for my)
      @not [even|ever] (get|be|feel|receive) ~2 (credit|recognition|recognised|thanked|thanks|thank you|
        mention|acknowledged|appreciated|valued|consulted|listened to|rewarded)
      (present|pass off|pitch|claim|sell|submit|share|use|send|hand in|pass) ~1 @my ~5 as (@their|hers|theirs)
      (steal|nick|pinch) my (idea|work|thunder|slides), put @their [own] name on
      my name ~3 (@not|missing|nowhere|left off|removed|dropped|taken off)
      (leave|take|drop) my name (off|out|from), forget to (mention|thank|credit) me
      (ignore|dismiss|overlook|skip|brush off|disregard) my ~1 @contribution
      my ~1 @contribution ~4 (ignored|dismissed|overlooked|brushed|unnoticed|nowhere|skipped|forgotten|buried)
      (@not get|miss out on|lose out on|turned down for|denied) (the|a|my) (promotion|raise|pay rise|bonus)
      someone i trained, deaf ears
      (as if|like) i @not [even] (spoken|there|exist|said|in the room)
      (part of the|im|like) furniture
      (hard work|effort|efforts|contribution|loyalty|good work) ~3 (@not|never|rarely|seldom) ~1 (recognised|
        rewarded|appreciated|noticed|valued|acknowledged)
      (just|only|like) (a number|a cog)
      (@not|never) (value|appreciate|recognise|reward) (their|its|the|your) (employees|staff|people|workers|
        work)
      (under|with|in) (@their|chefs|the boss|someone elses|the managers) [own] name
      (employees|staff|people|workers|we|you) be @not (valued|appreciated|recognised|heard)
      (promotion|job|role|position|award|raise) (instead of|over|ahead of) me`,
    likely: `
      @nobody ~1 (notice|listen|said a word|looked at it|read it|opened it|remember)
      (talk|speak) over me, invisible
      @not [even] invited to ~3 (@meeting|launch|presentation|pitch)
      (crickets|afterthought), guess who (get|@not)
      (promotion|role|position|job|award|bonus|spot|slot|opportunity|lead|praise|thanks|trip|project|
        byline) ~3 (=went|goes|be given) to
      (everyone|everybody|all|whole team) ~5 (except|but|apart from|bar) (me|mine) $
      (talk|talking|shout) (to|into) (the|a) [brick] (wall|void)
      (hire|bring in) ~1 (outside|external|externally), without [even] (asking|consulting|considering) me
      (say|repeat|suggest) (the same|the exact same|my) (thing|idea|point)
      (might|may) as well (be|have|not) ~2 (invisible|wall|ghost|plant|there|exist|mute)
      (get|got|spell|spelt|spelled) my name wrong, @not [even] know my name
      (suddenly|now) its (a great|a good|brilliant|genius)
      (only|the one) (one|person|name) (not|left|missing|who wasnt|who didnt get|without)
      might as well (post|shout|talk|send|write|email|tell) ~4 (sea|void|wall|bin|wind|moon|hole)
      (thank|mention|list|name|credit|invite) (every|all the|all) ~2 (but|except|bar|apart from) (ours|mine|
        us|me)
      not so much as (a|an)
      (presented|showed|submitted|used|pitched) my ... (said i|as if|without|never mentioned|no mention)
      hand up (the entire|the whole|all|for)
      everyone ~6 (bonus|raise|mention|thanks|invite|award) (except|but|apart from)
      ^ my ~1 $ (his|her|their) ~1 $
      (sent|picked|chose|took|promoted) the new (lad|guy|girl|hire|kid|one) [instead] $
      (@boss|@occupation|@name|he|she) (got|gets) the (thank you|thanks|credit|praise|glory|applause|award|
        mention)
      (take|took) the ~3 (applause|glory|praise|bow)
      (asked|picked|chose|sent|invited|promoted|went with) ~6 (rather than|instead of|ahead of|over) me
      (name|names) @not (on|in) the (cover|credits|paper|programme|list|slide|report|poster|article)
      now its ~2 (brilliant|great|own) idea
      (walk|look) (past|through|straight past|right through) [me] like
      @nobody sees (the work|what i do|what we do|it $|us $|me $)
      not (mentioned|named|credited|thanked) (once|anywhere|at all)
      (names|credits|mentions|thanks|quotes|lists|named|credited|thanked) only (the|him|her|them|@name)
      (uses|used|copied|took|takes|stole) my ... (gets|got|takes) the credit
      ^ no thanks for
      (^|got|was|been) (left|missed) off the ~1 (announcement|credits|list|thank|invite|email|slide|thread)
      none of the (thanks|credit|glory|praise|recognition)
      feel like a (ghost|nobody|number|spare part) (here|at work|in)
      @not (invited|asked|allowed) to (present|the meeting about|the launch of) my own
      @not [even] (asked for my|consulted|considered for|shortlisted|acknowledged)
      as (if|though) (hed|shed|it were his|it were hers|it was his|it was hers|he|she) ~1 (dreamt|thought|
        done|written|built|come|came|invented|found|own)
      my name (fell off|dropped off|came off|vanished|disappeared)
      (new guy|new girl|new hire|someone else|he|she|@name) got the ~1 i (was|had been) promised
      (ideas|suggestions|proposals) ... never heard (back|anything)`,
    concepts: {
      ownEffort: `
        (i|who|^|id|ive) [have|had] (built|wrote|ran|designed|organised|organized|trained|led|directed|
          planned|found|made|created|drafted|prepared|researched|developed|set up|put together|came up with|
          brought in|did all|did the|did most|did every|carried|covered|fixed|solved|saved|landed|closed|
          spotted|caught|shot|cooked|stayed|worked|spent|flagged|raised|suggested|proposed|pitched|brought up|
          said it|said the|warned|applied|asked to|volunteered|been saying|been asking|been doing|been acting|
          been here|been running|sent|shared|presented)
        my [own] ~1 (@contribution|@task|design|recipe|special|dish|words|fix|plan|concept|numbers|data|
          findings|story|sale|deal|lead|client|scheme|display|resources|hand up|anniversary|turn)
        @count (year|month) (of|here|in|at|without|service|acting)
        (it|that|which) be mine, (all|every bit of) the (=work|legwork|prep|graft)
        (@task|@contribution) i (spent|wrote|built|made|worked)
        ive *ed ~4 all (year|term|month|week), i (wrote up|drew up|worked up|mapped out), spoke up`,
      reward: `
        (thanked|thanks|thank you|praised|praise|congratulated|credit|applause|shoutout|shout out|award|prize|
          trophy|promoted|promotion|byline|authorship|author|glory|bonus|=raise|flowers|voucher|commission|
          mention|speech|toast|newsletter|acknowledgements|credits|announcement|press release|employee of the|
          the role|the position|senior role|lead role|conference|the course|the trip|invite|invitation)
        (chocolates|champagne|hamper), (gifts|presents)`,
      otherRecipient: `
        (=went|goes|given|gave it|gave|handed|awarded|credited|offered|attributed) ~3 to (someone|the new|
          a guy|a man|an external|the @boss|the @occupation|his|her|@name|@boss|@peer|him|them)
        (he|she|they|@name|@peer|@boss|someone else|new guy|new hire|new girl|newbie|guess who|sales|surgeon|
          day shift) ~1 (got|gets|get|took|takes|received|accepted|collected|won|be given) [all] (the|it|
          thanked|praised|promoted|picked|chosen)
        (thanked|praised|congratulated|credited|promoted|picked|chose|applauded|named) (him|her|them|@name|
          @peer|the|everyone|someone|a guy|sales)
        (as|be|its|was) (@their|hers|theirs) [own] (idea|work|$)
        (say|tell ~2|claim|as if|like|think) (he|she|hed|shed) [had] (did it|done it|made it|wrote it|written|
          built|organised|found|designed|thought of|came up|come up|spotted|fixed|solved|led)
        (@their|someone elses) name
        (he|she|@name|@peer|a man|a guy) ~1 (say|repeat|suggest) (it again|it louder|it at|it and|the same)
        (logged|filed|booked|listed|published|went out|put) ~3 under
        (someone|guy|girl|kid|person) (i trained|who started|who joined|whos been here)
        (external|outside) (hire|candidate), my ~4 as (his|hers|theirs)
        (gifts|flowers|cards|presents|chocolates|thanks|praise) for the ~1 (@occupation|@boss)
        (credited|thanked|praised|congratulated) (finance|marketing|ops|engineering|product|management|
          the agency|another)`,
      omission: `
        (not|never|except|but|apart from|bar|minus) (me|mine|us) $
        (left|missed|cropped|cut) (off|out), (no|not a|not one|without a|zero) mention
        @not (mention|name|list|include|invite|ask|consider|shortlist|interview|pick|choose|tag|copy|told)
        (i|im|my name|mine) ~1 @not (on|in|there|even|among)
        (forgot|forgotten|skipped|missed|omitted) (me|us|mine|my|the night|the kitchen|the cleaners)
        (i|we) (got|get) (nothing|zero|nada|a mug|a pen|an email)
        nothing for (me|us|the), (me|mine) $ nothing, found out (from|on|via|through)
        not (the|an|a|as) (author|authors|byline|credits), (footnote|small print|et al)`,
      noResponse: `
        (ignored|unnoticed|unread|unopened|silence|tumbleweed|no reply|no response|no reaction|no comment|
          no feedback|no thanks|moved on|next item|next slide|nothing happened|nothing changed|not a word|
          not a peep|not a thank|zero views|zero replies|thumbs up|changed the subject|in a drawer|shelved|
          blank stares)
        @nobody ~2 (notice|read|say|reply|respond|care|look|open|listen|mention|ask|react|hear|remember)
        @not even (notice|look|read|open|glance|ask|consider|reply|a|get a|turn up|say)
        (^|and) nothing $, (skipped|dropped|tabled|parked|buried) it, without a (word|glance|mention|thank)
        @not [even] been (opened|read|acknowledged|looked at|answered)`,
    },
    exceptions: `
      (i|we|finally|actually) (get|take) [all] [the|full] credit
      credit (card|note|check|score|limit|control), i (overlooked|ignored|thanked|praised)
      i ~2 take ~2 for granted
      (thanked|praised|congratulated|promoted|credited) (me|my)
      @i get ~2 (promoted|promotion|award|shoutout|shout out|praised|thanked)
      (shout|talk|stand|lean|watch) over me for, i left (off|out)`,
  },
};
