import type { FamilyKeywords } from '../keywordMap';

export const PEOPLE: FamilyKeywords<'people'> = {
  'manager-friction': {
    certain: `@boss .. @hostile, @hostile ~2 (from|by) ~2 @boss, @quarrel ~2 [with] ~2 @boss, @boss and i ~3 (@quarrel|disagree), with ~1 @boss ~4 @quarrel, @sickOf ~2 @boss, @mistreated by ~2 @boss
      (@nasty|controlling|unfair|unsupportive|moody|angry|bullying) [new|line] @boss, @boss [be|can be|get] [being] [such] [a|an] [@very|total|complete] (@nasty|unfair|controlling|unsupportive|furious|livid)
      (micromanage|micromanagement|micromanager), micro (manage|management|manager), breathe down my neck, (favouritism|favoritism), play (favourites|favorites), power trip
      @boss ~3 (@rage|lie|hover|nitpick|belittle|bully|sulk|overrule|renege|backtrack|retaliate|punish), @boss ~2 promise ... (but|now|never|then|again|nothing|instead)
      @boss .. (go back on|break @their word|break @their promise|guilt trip|single me out|blame me|cut me off|brush me off|have it in for|on my case|over my shoulder|chew me out|tear into me|lay into me|dock my|take credit|take the credit|lucky to have a job)
      @boss ~3 (deny|refuse|reject|cancel|revoke|turn down|@not approve) ~3 (leave|holiday|vacation|pto|day off|time off|request|raise|swap|break|sick)
      @boss ~2 (@not|refuse to) (listen|trust|respect|back me|support|let me|believe me|speak to me|have my back)`,
    likely: `(he|she) ~3 (time|track|monitor|rewrite|police|read|check) (my|our) (breaks|lunch|emails|screen|toilet|bathroom|every), (approve|promise) ~4 (leave|day off|raise|promotion|holiday|shifts) ... (now|never|denies|took it back)
      (1:1|one to one|one on one|appraisal) .. @hostile`,
    medium: `@slight, (promised|doesnt recall|never said|denies|denied|revoked), (cctv|tracker|monitor|spy|screenshots|bathroom break|toilet break|times my|every single|every hour|hourly|every little|watches|rewrites|stand behind me|stand over me|check up on)
      (favourite|favorite|@their mates|@their friends|@their buddies|worst shifts|good shifts|unfair|as punishment), without (asking|telling|warning|notice), (in front of|across the floor), (take|took) me off
      if (i|you|we) dont like, (replaceable|ultimatum|or else|my way|know my place|not paid to|find another job|theres the door|my attitude|my commitment|my tone), (ask|beg) ~3 (swap|day off|time off|leave early|raise|sick day)`,
    subjects: `@boss`,
    weak: `@upset, (funeral|sick|hospital|childcare|pregnant), (rota|roster|schedule|my leave|my shifts|my hours), (make|made) me, now (says|he|she)`,
    exceptions: `@boss ~3 (defend|back me|have my back|step in|stand up for|stick up for|praise|thank) ... (@hostile|in front of), (@client|@outsider) ~2 micromanage, (@client|@peer) .. @slight, boss (fight|battle|level), (ask for|demand|speak to|see|want|cc) (a|the|my) @boss`,
  },

  'colleague-friction': {
    certain: `@peer .. @hostile, @hostile ~3 (from|by) ~2 @peer, @quarrel ~1 [with|between|among] ~2 @peer, @peer ~3 @quarrel, @sickOf ~2 @peer, @mistreated by ~2 @peer
      (@nasty|lazy|annoying|useless|difficult|unhelpful|gossipy|selfish) @peer, @peer [be|can be] [being] [such] [a|an] [@very] (@nasty|lazy|unhelpful)
      (office|workplace|staff room|team|work) (politics|drama|gossip|bully), (backstabbing|backstabber|cliquey|clique|infighting|back stabbing|turf war|finger pointing|blame game)
      @peer ~4 (@rage|gossip|slack off|slacking|skive|shirk|snitch|blame|exclude|ignore me|refuse to|dump|lie|sulk|steal|poach|take credit|take the credit)
      @not (pull|do) @their (weight|share|part|bit|half|side work), (dump|palm|push|offload|fob) ~1 @their ~3 (on|onto|to) @me, pick up ~2 slack, slag me off
      (steal|poach|nick|pinch|swipe|snake) my (lead|sale|client|customer|table|tip|commission|account|deal|regular)`,
    likely: `@hostile, @quarrel (with|over|between), (gossip|bitch|whisper|talk shit|talking|spread rumour|spread lies) ~1 about me, leave @their ~4 (for|to) @me, @not (speaking|talking) to (me|each other)
      (excluded|left out) (from|of) ~2 (lunch|drinks|group chat), (exclude|ostracise|ostracize) me, (freeze|froze|ice|shut) me out, (snitch|rat|grass|tattle) on me, blame each other, each others throats, make me look (bad|stupid)`,
    strong: `@quarrel, leave ~5 (for|to) @me, leave @me (to|with|holding), clean up after, (lunch|drinks|pub|coffee|chat|went) ~4 without me, @not (invite|include) me, @not [be] invited, (go|went) (quiet|silent), not @their (job|problem), (group chat|whatsapp group)`,
    medium: `@slight, (gossip|rumour|whisper|frosty|snigger|giggle|heard my name), (lazy|vanish|disappear|skive|slacking|on @their phone|smoke break|sneak off|walk off|hide|hid|swan)
      (nick|steal|hog|poach|help himself|help herself|keep taking), (mess|filthy|dirty|a tip|a state|trashed), (reply all|ccd|per my last)`,
    subjects: `@peer
      @name, (they all|everyone else|the others)`,
    weak: `@upset, (as usual|always|keep|every time)`,
    exceptions: `(@boss|@client|@outsider) .. (@hostile|@quarrel|@slight), (@hostile|@quarrel) ~3 [with|from|by] ~2 (@boss|@client|@outsider), (friendly|healthy|fun|playful|good natured|good|silly) ~1 @quarrel
      @quarrel ... (good fun|friendly|good natured|no hard feelings|we laughed), (fight|argue) with ~2 (@system|@task|myself|excel), (merge|schedule|scheduling|calendar|diary) (conflict|clash), in front of ~2 @peer
      @stranger .. @hostile`,
  },

  'client-friction': {
    certain: `@client .. @hostile, @hostile ~2 (from|by) ~2 @client, @quarrel ~1 [with] ~2 @client, with ~1 @client ~4 @quarrel, @sickOf ~2 @client, @mistreated by ~2 (@client|@stranger)
      (@nasty|angry|irate|furious|difficult|demanding|entitled|unhappy|upset|drunk|grumpy|livid|screaming|annoying|impatient|picky|combative|pushy|mean|disgruntled|violent|worst) ~1 (@client|parent|relative)
      @client ~3 (@nasty|angry|irate|furious|livid|fuming|unhappy|mad|pissed|entitled|combative|not happy|from hell), @client ~5 (@rage|complain|abuse|insult|accuse|argue|demand|spat|punch|hit me|kick me|blame me|blame us|tear into|lay into)
      (complaint|abuse|earful|tirade|rant) from ~2 (@client|parent), (demand|ask|want|insist) ~3 (speak|talk) ~1 (a|the|my) manager, demand ~2 (refund|manager|discount|compensation), (a|total|full|another) karen`,
    likely: `threaten ~3 (sue|lawyer|review|legal action), (refuse to|wont) pay, (get|have) me (fired|sacked|struck off), take @their business`,
    medium: `(@rage|demand|insist|accuse|corner me|throw ~3 at me|throw @their|snap @their fingers|click @their fingers|filming me), @slight, (complaint|complain|escalate|all caps|chargeback|dispute|one star|1 star|bad review|trash us|yelp|report me)
      (refund|money back|for free|redone|discount|comped|no tip|stiffed|same budget|same price|haggle), (angry|furious|irate|livid|unreasonable|drunk|abuse), (round|revision) #, @nth (round|revision)
      @hostile`,
    subjects: `@client
      @stranger`,
    weak: `@upset, (because|over a|over the), (counter|till|waiting room|queue|desk|car park), my fault`,
    exceptions: `complain of, (be|so|very|really|super|more|stay|endlessly|incredibly) =patient, @client ~2 (@boss|@peer), (@boss|@peer) .. (@rage|@slight), in front of ~1 @client, (customer|client) =demand`,
  },

  criticism: {
    certain: `@got (criticised|criticized|scolded|reprimanded|blamed|berated|lectured|slated|rebuked|chastised|admonished|bollocked|reamed|lambasted|savaged|dinged|nitpicked|panned)
      @got (told off|chewed out|called out for|written up|dressed down|ripped apart|torn apart|picked apart|pulled up|marked down|ripped into|hauled in|raked over|torn to|ripped to)
      (criticise|scold|reprimand|blame|berate|lecture|chastise|rebuke|slate|nitpick|savage|shred) (me|my), (tell me off|chew me out|call me out|write me up|dress me down|pull me up|mark me down)
      (tear|rip|pick|pull) (@my|me) ~3 (apart|to shreds|to pieces|to bits|a new one), (tear|rip|lay) into (me|my), (tear|rip|pick) apart my
      (get|take) ~2 (bollocking|telling off|dressing down|a talking to|earful|write up|reprimand|flak|the blame|a lecture|criticism), (written|verbal|formal) warning, (below|@not meet) expectations
      (harsh|negative|bad|brutal|scathing|poor|critical|tough|rough|stinging|blunt|terrible|awful|damning) ~1 (feedback|appraisal|evaluation|critique|criticism|performance review)
      (say|apparently|somehow|like|decided) ~3 my fault, (pin|blame|put) (it|this|the blame|everything) on me, expect (more|better) (from|of), disappointed (in|with) (me|my), (complain|complaint) ~2 (about|against) (me|my)`,
    likely: `@got (roasted|grilled|shredded|trashed|blasted|slammed for|yelled at for|shouted at for), (roast|trash|rubbish) (me|my), (needs|requires) improvement, covered in red, (in|into) trouble (for|with|over), accuse me of
      (pull|take|call) [me] (aside|in|into) ~4 (about|over|for) (my|being), (make|tell) me [to] (redo|rewrite|do it again), (@not happy|@not impressed|unhappy|unimpressed) with (my|me), (yell|shout|snap|scream|have a go) at me (for|about|over)
      question my (competence|judgement|judgment|commitment|ability|work), (child|kid|intern|monkey|year old) could [have] do, my name ~3 (cause|blame|bottom), told [that] (i|im|my) ~3 (too|lack|need to be|come across|@not)
      (call|say|describe|tell me|told|mark|rate|score|shout|think) [that] (@my|i|im|me|it) ~5 @faulted`,
    strong: `single me out, red (pen|ink)`,
    medium: `@faulted, (feedback|review|reviewer|appraisal|evaluation|critique|crit|observation|comments|qa|mystery shopper|auditor|inspector|assessor|examiner|editor|survey|postmortem|scorecard)
      (@boss|@client) ~5 (=said|says|called|wrote|told me|thinks|reckons), (send|come|kick|bounce) ~2 back, (rejected|failed my|redo|rewrite)`,
    weak: `(ouch|stung|sting|hurt|harsh|humiliating|replaying|cried|fair), in front of, (=said|says|called|told|wrote|note), my (@task|=work|name|design|writing|lesson|call|numbers|analysis)`,
    exceptions: `(blame|criticise|berate|scold) myself, i (blame|criticise|scold|think|find|say|feel) ~4 (my|@faulted), (give|deliver) [him|her|them|some|a|@name] (harsh|negative|tough|blunt|critical) feedback, (he|she|they|@peer|intern) @got`,
  },

  overlooked: {
    certain: `(unappreciated|underappreciated|undervalued|unacknowledged|thankless|unthanked|uncredited|sidelined|unrewarded), under (appreciated|valued), (feel|im|always) [@very] (overlooked|invisible|ignored|unheard|unseen)
      @got (passed over|talked over|skipped over), passed over (for|again), take [me] for granted, go (unnoticed|unrecognised|unrecognized), (take|get|steal|claim|grab|hog) [all] [the|full] credit, credit go to
      (no|zero|without|without any|not even|not one|not a single|not a word of|not so much as|never a|little|lack of) [a|any] (credit|recognition|thank you|acknowledgement|acknowledgment|appreciation|praise), (zero|without|not even a|not a word of|get no|and no) thanks
      (@nobody|@not) [even|ever|has|once|really] (thank|acknowledge|credit|appreciate|recognise|value|mention) (me|my|us|our|employees|staff|hard work), @nobody ~1 (say thank|thanked|acknowledged|ask my|ask for my)
      @not [even|ever] (get|be|feel|receive) ~2 (credit|recognition|recognised|thanked|thanks|thank you|mention|acknowledged|appreciated|valued|consulted|listened to|rewarded)
      (present|pass off|pitch|claim|sell|submit|share|use|send|hand in|pass) ~1 @my ~5 as (@their|hers|theirs), (steal|nick|pinch) my (idea|work|thunder|slides), put @their [own] name on
      my name ~3 (@not|missing|nowhere|left off|removed|dropped|taken off), (leave|take|drop) my name (off|out|from), forget to (mention|thank|credit) me
      (ignore|dismiss|overlook|skip|brush off|disregard) my ~1 @voice, my ~1 @voice ~4 (ignored|dismissed|overlooked|brushed|unnoticed|nowhere|skipped|forgotten|buried)
      (@not get|miss out on|lose out on|turned down for|denied) (the|a|my) (promotion|raise|pay rise|bonus), someone i trained, deaf ears, (as if|like) i @not [even] (spoken|there|exist|said|in the room), (part of the|im|like) furniture`,
    likely: `@nobody ~1 (notice|listen|said a word|looked at it|read it|opened it|remember), (talk|speak) over me, invisible, @not [even] invited to ~3 (@meeting|launch|presentation|pitch), (crickets|afterthought), guess who (get|@not)
      (promotion|role|position|job|award|bonus|spot|slot|opportunity|lead|praise|thanks|trip|project|byline) ~3 (=went|goes|be given) to, (everyone|everybody|all|whole team) ~5 (except|but|apart from|bar) (me|mine) $
      (talk|talking|shout) (to|into) (the|a) [brick] (wall|void), (hire|bring in) ~1 (outside|external|externally), without [even] (asking|consulting|considering) me, (say|repeat|suggest) (the same|the exact same|my) (thing|idea|point)`,
    strong: `(not|never) (me|mine) $, left (off|out of), @not even (notice|look|read|open|glance|ask|consider), (give|gave|went|credited) ~4 to (someone|the new|a guy|the guy|staff), (it be|its|was) my (idea|research|work|design|project|plan), (no|not a) mention, might as well`,
    medium: `(ignored|unnoticed|unread|silence|no reply|no response|moved on|nothing happened|nothing changed|not a word), (thanked|praised|congratulated|credited|applause|genius|shoutout|shout out|award|promoted|promotion|byline|the glory)
      (i|who) (built|wrote|ran|designed|organised|organized|trained|led|did all|did the|did most), (flagged|raised|suggested|proposed|pitched|brought up|been saying|hand up|acting up|applied for), my @voice`,
    weak: `(someone else|somebody else|new guy|new hire|everyone), (@nobody|not one|not once|never), (for months|for years|@count years|@many times), @upset`,
    exceptions: `(i|we|^|finally|actually) (get|take) [all] [the|full] credit, credit (card|note|check|score|limit|control), i (overlooked|ignored|thanked|praised), i ~2 take ~2 for granted, (thanked|praised|congratulated|promoted|credited) (me|my), @i get ~2 (promoted|promotion|award|shoutout|shout out|praised|thanked)`,
  },
};
