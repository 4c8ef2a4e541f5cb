import type { Grammar, Phrases } from '../keywordMap';

export const SPELLINGS: Phrases = `
  be is are am was were been being, have has had, do does did doing, go goes went gone going, get got gotten
  make made, take took taken, give gave given, keep kept, leave left, lose lost, say said, tell told
  send sent, feel felt, think thought, come came, run ran, sit sat, stand stood, speak spoke spoken
  spend spent, hold held, throw threw thrown, steal stole stolen, swear swore sworn, tear tore torn
  break broke broken, bring brought, catch caught, teach taught, write wrote written, eat ate eaten
  fall fell fallen, find found, fight fought, blow blew blown, hang hung, know knew known, pay paid
  see saw seen, wake woke woken, use used using, die dying, forget forgot forgotten, understand understood
  drive drove driven, sleep slept, stick stuck, lie lied lying, until till til untill, with w
  because bc cos coz cuz, people ppl, tomorrow tmrw tmr tmw, through thru, and &, hour hr hrs
  minute min mins, week wk wks, weekend wknd, year yr yrs, meeting mtg mtgs meetin, message msg msgs
  manager mgr manger, management mgmt, colleague collegue collegues colleage, customer cust costumer
  thanks thx, deadline dealine deadine dedline, exhausted exausted exhuasted exhasted
  overwhelmed overwelmed overwhelmd, interrupt interupt interupted interupting
  interruption interuption interuptions, learned learnt, very v
  criticise criticize criticized criticizes criticizing, realised realized, recognise recognize recognizes
  recognised recognized, apologise apologize apologized, finally finaly, really rly, about abt
  rumour rumor rumors, build built, sell sold, buy bought, choose chose chosen, draw drew drawn
  ring rang rung, hear heard, hide hid hidden, lend lent, dig dug, shake shook shaken, wear wore worn
  win won, freeze froze, grow grew grown, begin began begun, show shown, forward fwd, someone somebody
  everyone everybody, anyone anybody, department dept, because cause, tonight tonite, second sec secs
  tuesday tue tues, wednesday wed weds, thursday thur thurs, friday fri, you u ya, your ur, please pls plz
  okay ok, organise organize organized, favourite favorite favorites, favour favor favors
  neighbour neighbor neighbors, appointment appt appts, grind ground, tie tied tying, owe owed, a an, my our
  me us, burn burnt, mean meant, deal dealt, lay laid, bite bit bitten, cancelled canceled`;

export const CLASSES: Record<string, Phrases> = {
  /** Function words that mark a sentence as English. */
  english: `
    (i|and|of|for|was|with|is|at|we|you|he|she|they|that|this|have|not|but|are|from|his|her|our|today|
      yesterday|been|were|will|just|its|im|about|after|again|because|by|got|into|there|what|when|who|dont|
      didnt|cant|ive|then|their)
    (met|the) (the|my|a|him|them|some|client|team)`,

  boss: `
    (boss|manager|supervisor|director|foreman|gaffer|superintendent|principal|headteacher|headmaster|ceo|
      cto|cfo|coo|vp|gm|md|hod|slt|tl|dean|founder|superior|sergeant|chief|exec|micromanager|management|
      leadership|sup|sarge|registrar|deputy|bursar|skipper|svp|cmo|cio|prof|professor)
    (team|tech|shift|line|project|floor|crew|group|site|my) (lead|leader), (the|new) =lead, head of
    higher ups
    (the|my|department|deputy|assistant) =head (said|told|teacher|called|just|keeps|has|wants|of)
    (head|sous|exec|executive) chef, (^|the) =chef, (charge|head) nurse, ward sister, matron
    (the|my) attending, (^|the|senior|audit|managing|engagement|tax) =partner
    (^|the|store|shop|our|cafe|salon|restaurant|bar|hotel|garage|business|agency|studio|practice|gym|farm|
      franchise|company|new) =owner
    (my|the|^) (editor|pi|advisor), (^|the) (surgeon|=consultant|captain|producer|dentist)
    (nurse|sister|officer|person) in charge
    (^|the|my) (sous|=lead|=charge|=owners|=partners|chairman|president), my employer
    (my|in) (1:1|one to one|one on one), (branch|section|unit|year|team|group|regional|area) =head
    (head|chief|lead) @occupation, (the|=our|new|deputy|^) =head, the one in charge`,
  peer: `
    (colleague|coworker|teammate|workmate|peer|crew|teammember|counterpart|staffroom|staff room|break room|
      breakroom|deskmate|the lads|foh|boh|crewmate|cofounder|co author)
    co (worker|teacher), team (mate|member), (my|the|whole|other|another|^) team
    (day|night|morning|evening|other|last|previous|late|early) (shift|staff)
    (another|other|fellow|senior|junior|new) (nurse|teacher|dev|developer|engineer|rep|server|driver|
      designer|analyst|cook|agent|guy|girl|tech|cashier|department|staff)
    (sales|marketing|finance|ops|qa|product|design|dev|backend|frontend|kitchen|warehouse) (team|guy|lot|
      people|staff)
    the (girls|guys|lads|others) (in|at|on|from)
    (guy|girl|woman|someone|people|lady) (at work|on my team|in the office)
    (guy|girl|woman|bloke) (next to|opposite|beside) me
    (other|another|fellow|senior|junior|older|second) ~2 @occupation
    (desk|bench|office|lab|crew|shift|cube|pod|van|line|work|job share|teaching) (mate|partner|neighbour|
      buddy|friend|bestie|wife)
    (one|two|some|most|rest|half|none) of (the|my) ~2 (@occupation|lad|girl|guy|team|others)
    my (ta|assistant|apprentice|junior|second|opposite number|relief), (front|back) of house
    (day|night|morning|evening|weekend) (crew|team|lot|nurse|guard|girl|guy|fill)
    (the|a) @occupation (opposite|next to me|beside me|behind me|at the next|on the next|i share|
      i work with)
    (sales|marketing|finance|ops|qa|design|dev|backend|frontend|kitchen|dispatch|=nights) and (us|we)
    the (other|new) (guy|girl|bloke|lad|woman|hire), someone (on|in) my, seatmate
    i (job share|work|share an office) with`,
  client: `
    (client|customer|patient|pt|guest|passenger|caller|shopper|diner|tenant|buyer|prospect|homeowner|patron|
      pts|groom|applicant|subscriber|resident|seller|policyholder|borrower|debtor|commuter|tourist|attendee|
      sponsor|service user|bride|taxpayer|donor|investor|end user)
    (a|one|angry|another|the|this|that|^) (parent|relative|resident|regular|rider|visitor), table #
    the (bride|couple)
    (patient|pt|pupil|student|resident|kids|childs|boys|girls) (mum|mom|dad|mother|father|parent|son|
      daughter|wife|husband|family)
    (a|one|another) (mum|mom|dad|father|mother|family member)
    (man|woman|lady|guy|bloke) (at|on|in) [the|my] (counter|till|register|checkout|phone|table|queue|line|
      window|drive|reception|bar|bus)
    (dog|cat|pet|car|home) owner, (a|gym) member
    (his|her|their|whose) (mum|mom|dad|mother|father|son|daughter|parents), =parents
    (table|party) of (#|@many), (man|woman|lady|guy|bloke|couple) in (room|seat|bed|bay|#)
    (brides|grooms) (mother|mum|mom|father|dad), cx`,
  /** People from outside work. */
  outsider: `
    (wife|husband|hubby|boyfriend|girlfriend|bf|gf|fiance|fiancee|spouse|roommate|flatmate|housemate|
      neighbour|landlord|cousin|uncle|aunt|grandma|grandpa|grandmother|grandfather|niece|nephew|grandson|
      granddaughter|my toddler|brother)
    (my|^) [little|older|younger|best|old|oldest|youngest] (mum|mom|dad|mother|father|sister|son|daughter|
      friend|baby|dog|cat)
    my (partner|parents|kid|child|children|family|ex|mate), (a|old) friend`,
  /** Common given names. One that spells a Vietnamese syllable needs English context. */
  name: `
    (aaron|abby|adam|ahmed|aisha|alan|alex|ali|alice|alison|amanda|amara|amir|amy|ana|andre|andrea|andrew|
      andy|angela|anika|anita|ann|anna|anne|anya|arjun|ashley|barb|barry|baz|becky|beth|bev|bob|brad|brenda|
      brett|brian|callum|carl|carla|carlos|carmen|carol|cath|charlie|chen|chloe|chris|claire|colin|connor|
      craig|dana|daniel|danny|darren|dave|david|deb|debbie|dee|denise|derek|diane|diego|dmitri|dom|donna|
      doug|ed|eddie|elena|ellie|emily|emma|eric|erin|farah|fatima|femi|fiona|fran|gareth|gary|gaz|gemma|
      george|gina|gloria|graham|greg|hana|hannah|harry|hassan|heather|helen|ian|imran|ines|ivan|jack|jackie|
      jake|jamal|james|jamie|jane|janet|janice|jason|jay|jeff|jen|jenna|jenny|jess|jill|jim|jo|joan|joe|
      john|jon|jonas|jordan|jorge|jose|josh|juan|jules|julie|kai|karen|karl|kat|kate|katie|kayla|keith|
      kelly|ken|kev|kevin|kofi|kyle|laura|lauren|leah|lee|lena|leo|liam|linda|lisa|liz|lorna|lou|lucy|luis|
      luke|lynn|maggie|mandy|marco|marcus|maria|marie|marta|martin|mary|matt|maureen|maya|meg|megan|mei|mel|
      mia|michael|michelle|mick|miguel|mike|mira|moira|nadia|naomi|natalie|neil|nick|nicole|nina|noah|nora|
      olga|olivia|ollie|omar|owen|pam|pat|paul|paula|pedro|pete|peter|phil|priya|rachel|raj|ravi|ray|
      richard|rick|rita|rob|ron|rosa|ross|ruth|ryan|sally|sandra|sandy|sanjay|sara|sarah|scott|sean|shane|
      sharon|shaz|sheila|simon|sofia|sophie|stacey|steph|steve|stu|susan|tanya|tara|tariq|tash|terry|tess|
      theo|tina|todd|tom|tomas|tony|tracy|trev|trevor|trish|tyler|val|vik|wei|wendy|yusuf|zara|zoe|archie|
      bea|bella|caro|clara|declan|des|eli|ethan|eva|halima|holly|jacob|jean|len|lewis|lily|marge|mario|
      monica|nat|nathan|niamh|norma|patrick|paulo|rahul|renee|ricky|sana|shelley|stan|sunita|tasha|ted|
      tomasz|tracey)
    (with|and|but|from|when|because) (=ben|=dan|=kim|=mo|=sam|=tim), ^ (=sam|=dan|=kim)`,
  /** A `..` gap stops at one of these, so an action belongs to the person named last. */
  role: '(@boss|@peer|@client|@outsider)',

  /** A text with one of these is about work. */
  work: `
    (@boss|@peer|@client|@task|@meeting|=work|working|worked|job|office|shift|company|employer|employee|
      staff|team|management|workplace|career|role|department|desk|ward|clinic|warehouse|factory|site|rota|
      roster|payroll|salary|deadline|overtime|sales|inbox|slack|prod|production|sprint|classroom|student|
      pupil|vendor|supplier|stakeholder|intern|trainee|apprentice|mentor|senior|leadership|handover|nurse|
      dispatch|depot|finance|legal|qa|ops|marketing|procurement|maintenance|kpi|quota|appraisal|probation|
      workload|admin|=hr|excel|pallet|lab|studio|salon|pharmacy|surgery|ambulance|theatre|shop floor|
      stockroom|loading|dock|bay|yard|plant|mill|farm|harvest|branch|firm|agency|store|counter|the =till|
      reception|van|truck|lorry|forklift|crane|scaffold|concrete|plaster|weld|lathe|rig|install|sparky|
      electrician|plumber|contractor|inspector|engineer|developer|solicitor|lawyer|accountant|auditor|
      reviewer|editor|teacher|tech|carer|chef|cashier|barista|driver|mechanic|union|orders|stops|parcels|
      deliveries|route|caseload|referral|samples|meds|dose|scrubs|uniform|hi vis|hard hat|lesson|curriculum|
      research|experiment|grant|portfolio|newsletter|roadmap|server|database|query|ledger|accounts|tax|vat|
      claim|refund|stock|quote|deal|commission|promotion|colleagues|training|on call|clock out|clock in|
      head office|service|grill|batch|line #|year #|funding|permit|court|recruiting|profession|business|
      industry|hired|hotfix|repo|api|staging|bugfix|refactor|codebase|fryer|walk in|menu|covers|prep|aisle|
      shelf|shelves|planogram|checkout|cage|listing|viewing|valuation|tenancy|council|committee|hearing|
      bundle|casework|phonics|worksheet|ofsted|nativity|assembly|lecture|marking|thesis|assay|cohort|triage|
      discharge|obs|prescription|restaurant|cafe|hotel|bakery|workshop|garage|nursery|library|newsroom|
      cabin|trailer|tractor|herd|rewire|boiler|snag|roof|gearbox|clutch|payslip|timesheet|wages|receipts|
      journal|expenses|booking|logo|copy|ads|shoot|edit|translation|freelance|gig|headset|queue|script|
      target|lanyard|badge|locker|canteen|clocked|coworking|startup|corporate|onboarding|position|promoted|
      billing|aircraft|venue|freight|customs|cattle|shopfloor|bonus|boardroom|contract|supervision|grad|
      temp)
    @occupation`,
  /** In a text that is not about work, a sentence with one of these earns nothing. */
  leisure: `
    (gym|workout|hike|marathon|yoga|jog|swim|football|soccer|basketball|tennis|golf|netflix|movie|=film|tv|
      episode|game|puzzle|crossword|novel|=party|concert|beach|camping|garden|hobby|guitar|recipe|sourdough|
      knit|crochet|laundry|lawn|diet|hangover|hungover|clubbing|climbing|parkrun|ikea|diy|stag|hen do|pint|
      pub quiz|zelda|xbox|playstation|driving test|at home|my house|my flat|my apartment|vacation|
      relationship|dating|five a side|padel|netball|rugby|spin class|pilates|leg day|allotment|night out|
      cricket|the match|in law|marriage|married|anniversary|boss fight|this boss|multiplayer|amazon|
      relatives|cycling|skiing|surfing|jet lag|newborn)
    @outsider, work out at, (5|10) k, (long|morning|mile) (run|ride|walk), moving house
    (watched|watching) (a|the|that) (show|series|documentary|drama|match), @number stars $, =squash`,

  task: `
    (task|project|report|ticket|bug|feature|release|migration|deck|slides|presentation|proposal|draft|
      invoice|audit|contract|spreadsheet|backlog|paperwork|marking|grading|charting|budget|forecast|tender|
      bid|pitch|demo|campaign|submission|deliverable|shipment|rollout|email|code|pr|deploy|deployment|
      launch|reconciliation|rec|stocktake|inventory|dashboard|prototype|mockup|spec|manuscript|filing|
      estimate|hotfix|patch|integration|rewrite|refactor|build|test suite|script|return|payroll|accounts|
      statement|bundle|brief|motion|application|grant|paper|article|chapter|translation|edit|proofs|artwork|
      drawing|quote|order|schedule|rota|newsletter|website|listing|assessment|care plan|case notes|write up|
      analysis|model|survey|handbook|catalogue|brochure)
    (month|year|quarter) end, lesson plan, go live`,
  meeting: `
    (=meeting|meetings|mtg|standup|sync|retro|zoom|huddle|briefing|debrief|townhall|1:1|kickoff|steerco|
      brainstorm|scrum|toolbox talk|sprint planning|offsite|inset|pre meet|steering group|working group|
      board meeting|touch base|one to ones|qbr|webinar|roadmap review|sprint review)
    (stand|catch) ups, check ins
    (conference|status|video|teams|planning|weekly|update|alignment) (=call|=calls), all hands, town hall
    (all staff|team|group|client|zoom|project|daily|pipeline|forecast) call
    (quarterly|annual|pi|release) planning`,
  /** Equipment and services that work depends on. */
  system: `
    (system|server|network|vpn|internet|wifi|portal|database|staging|ci|pipeline|environment|env|software|
      computer|laptop|printer|scanner|machine|line|press|forklift|crane|conveyor|oven|till|pos|erp|sap|crm|
      emr|ehr|power|rig|api|build|site|van|truck|equipment|github|jira|gas|water|electric|electricity|
      boiler|fryer|freezer|dishwasher|generator|lift|hoist|ramp|digger|mixer|pump|tractor|combine|cnc|lathe|
      analyser|autoclave|cluster|terminal|app|website|account|password|badge|fob|certificate|licence|
      license|aws|outlook|phones)`,
  /** Approvals and supplies that work waits for. */
  prerequisite: `
    (approval|signoff|signature|access|permission|permit|credentials|login|licence|license|clearance|
      authorisation|authorization|po|material|delivery|stock|supplies|drawings|data|assets|copy|figures|
      numbers|documents|files|inspection|decision|confirmation|keys|cert|certificate|paperwork|receipts|
      results|labs|answers|spec|designs|content|photos|sample|reagent|timber|steel|concrete|bricks|tiles|
      fabric|resin|part|payment|deposit|funding|budget|consent|referral|prescription|visa|references|auth|
      token|password)
    sign off, go ahead, green light, (code|legal|security) review`,
  skill: `
    (skill|technique|trick|shortcut|tip|method|formula|approach|tool|framework|command|concept|hack|knack|
      pointers|basics|insight)`,

  /** The writer, who in a diary is often left out. */
  i: '(^|i|we|ive|weve|id|and|then|but) [have|successfully|today|stupidly|finally]',
  im: `
    (^|im|and|but|feel|=were|ive been|i be|we be|leave me|got me|has me|=been) [still|getting|feeling|
      as] [@very]`,
  very: `
    (so|very|really|totally|completely|absolutely|utterly|pretty|super|too|beyond|proper|bloody|fucking|
      extremely|mentally|physically|emotionally|quite|kinda|incredibly|constantly|always)
    a (bit|little)`,
  got: `
    (get|be|im|feel) [just|totally|completely|publicly|basically|properly|absolutely|always|constantly|
      really|so|a bit]`,
  their: '(his|her|their)',
  not: `
    (not|never|didnt|doesnt|dont|hasnt|havent|hadnt|isnt|arent|wasnt|werent|wont|wouldnt|aint)
    (do|have) not`,
  cant: `
    (cant|cannot|couldnt), (can|could) (not|barely|hardly|never)
    (unable|not able|impossible|struggle|hard) to`,
  nobody: '(nobody|noone), no one, not (one|a single) person, none of them',
  many: `
    (3|4|5|6|7|8|9|10|11|12|13|14|15|20|30|40|50|three|four|five|six|seven|eight|nine|ten|eleven|twelve|
      fifteen|twenty|dozen|million|multiple|several)
    (so|too) many`,
  count: '(#|@many|one|two|a|a few|a couple of|half an|another|thirty|forty|ninety)',
  nth: '(third|fourth|fifth|sixth|seventh|tenth|umpteenth|hundredth), (3|4|5|6|7|8|9|10) (rd|th)',
  longDuration: `
    @count (hour|h|day|week|month)
    (all|half the|most of the|the whole|the entire|half my|my whole) (day|morning|afternoon|week|shift)
    (ages|forever|=hours|=days|=weeks), most of my (day|time|week)`,
  late: `
    (midnight|late|dark|dawn|all hours|stupid oclock|middle of the night)
    (7|8|9|10|11|seven|eight|nine|ten|eleven) (pm|at night|last night|tonight|in the evening)
    (12|1|2|3|4|one|two|three|four) (=am|in the morning)
    (half|quarter to|quarter past|half past|gone|nearly|almost) (7|8|9|10|11|12|seven|eight|nine|ten|eleven|
      twelve)
    until (one|two|three|1|2|3) (every|again|last|most|$), late at night, at (21|22|23) $`,
  lateHour: '@late, (7|8|9|10|11|19|20|21|22|23|seven|eight|nine|ten|eleven)',
  timeOff: `
    (weekend|saturday|sunday|holiday|vacation|pto|evening|christmas|thanksgiving|easter)
    (day|night|week|time) off, (annual|sick|on|my) =leave, rest day`,
  soon: `
    (today|tonight|tomorrow|noon|midnight|eod|cob|monday|tuesday|wednesday|thursday|friday|mon|yesterday|
      asap|saturday|sunday|morning|lunchtime|close of play|eow|dawn|daybreak|sunrise)
    in @count (minute|hour|h|day), this (week|afternoon|morning|friday), end of [the] (day|week|play)
    first thing, # (pm|am), the # (th|st|nd|rd), next week, end of [the] (month|term|quarter)
    (at|by) (@many|one|two) $, @count (day|week) (from now|away)`,

  /** Done to the writer. Whoever was named last did it. */
  hostile: `
    (silent treatment|cold shoulder|out to get|get on my nerves|has a problem with me|gang up on me|
      look down on me|boss me around|push me around|walk all over me|take advantage of me|mimicked|hissed|
      sneered|snarled|dirty look|death stare)
    (yell|shout|scream|snap|swear|bark|curse|cuss|snarl|rant|sneer|glare|spit|spat) (at|on) (me|everyone|
      the whole|staff|employees|each other)
    (blow up|go off|lash out|have a go|kick off|lose it|go mad|go ballistic|go nuclear|flip out|explode|
      freak out) (at|on|with) me
    (rude|nasty|horrible|awful|mean|short|snippy|snarky|snappy|cold|curt|hostile|aggressive|condescending|
      dismissive|sarcastic|vile|unfair|shirty|pissy|disrespectful) (to|with|towards) me
    (angry|mad|furious|annoyed|pissed|livid|upset|cross) (at|with) me
    lose @their (temper|cool|rag|mind|shit), raise @their voice, roll @their eyes
    (belittle|humiliate|undermine|bully|insult|mock|threaten|patronise|patronize|gaslight|harass|berate|
      intimidate|ridicule|demean|sabotage|backstab|badmouth|disrespect|mansplain|accuse|blank|snub) me
    (talk|speak) (down to|over) me, (talk|speak) to me like
    treat me like [a|im] (child|idiot|dirt|crap|shit|garbage|servant|trash|kid|slave|stupid)
    throw me under the bus, (get|be) [right|up] in my face, bite my head off, hang up on me, pick on me
    lie (to|about) me, take it out on me
    call me [a] (stupid|idiot|useless|incompetent|names|liar|lazy|bitch|moron|thief), (cuss|curse) me out
    make fun of (me|my), laugh (at me|in my face)
    (snide|snarky|nasty|sarcastic|catty|rude|sexist|racist|bitchy|cutting|snotty|condescending|shitty|
      snippy) [little] (comment|remark|email|message|reply|note|joke|tone|dig)
    behind my back, (a|another|little) dig (at|about), make me cry, shut me down, storm (off|out)
    slam the (door|phone), mind my own business
    tell me to (shut up|fuck off|piss off|get over it|suck it up|deal with it)
    give me (attitude|grief|hell|a hard time)
    (roar|bellow|screech|hiss|growl|holler|sneer|lunge|swing|swung) at me
    (shove|slap|punch|grab|push past|square up to|corner|stonewall|shush|heckle|taunt|goad|scapegoat|
      demonise|grope) me
    (throw|chuck|fling|flung|hurl|lob) ~4 at (me|my|the wall), (hate|dislike|despise|resent|target) me
    talk (trash|shit|crap|smack)
    treat (me|staff|employees|people|workers|you|everyone) (badly|poorly|terribly|unfairly|differently|like)
    make my life (hell|miserable|a misery|difficult), put me down, @not like me
    drive me (crazy|nuts|insane|mad|up the wall), get me (in|into) trouble, (lay|tear|rip|wade) into me
    (weird|funny|off|frosty|odd|distant|arsey|stroppy|sharp|abrupt|huffy|catty|bitchy|icy|harsh|
      difficult) with me
    (be|get) on (my back|my case|at me)
    call me [a] ~1 (name|idiot|moron|liar|bitch|cow|clown|loser|snitch|fool|disgrace|pathetic|crook|slur)
    tell me (to get lost|to grow up|to back off|to butt out|to get out|where to go|to stay in my lane|
      to know my place)
    (get|turn) (mouthy|lippy|nasty|shirty|arsey|snippy|stroppy|huffy|snarky|snappy|aggressive|abusive)
    (lose|watch|mind|drop) (the|my|your) (tone|attitude|mouth), (hound|nag|needle|mimic|shame) me
    (mimic|mock|imitate) my
    (throw|slam|chuck) (a|the|@their) ~2 (at me|down|across|on the floor|in my face), passive aggressive
    call (me|my team) [a] (petty|needy|dramatic|precious|selfish|parasites|crybaby|difficult|sensitive|weak|
      fat)
    (give me|got) the finger, tell me to stop (sulking|whining|moaning|complaining|being)
    call me (jealous|useless), (cry|whine) about it, call me a ~1 (cow|bitch|idiot|moron)
    (throw|flick|fling) ~3 at my, call me a (parasite|thief)`,
  quarrel: `
    (argue|argument|clash|fight|quarrel|bicker|squabble|spat|tiff|feud|friction|tension|confrontation|
      standoff|blowup|beef|at war|have it out|come to blows|at odds|not on speaking terms|warfare|
      at each others throats|sniping|=conflict|conflicts)
    (a|big|huge|another|massive|blazing|proper) row (with|over|about), fall out, (butt|lock) (heads|horns)
    have words, get into it, a run in, (shouting|screaming|slanging) match
    (heated|tense|ugly|frosty) (exchange|discussion|conversation|call|words|chat|moment|meeting|1:1)
    (get|turn) (heated|tense|ugly|nasty|personal), and i @not (speaking|talking|get on|get along)
    (disagreement|dust up|blow up|barney|ruck|bust up|altercation|showdown|run in) (with|between|over)
    a ~2 row (in|with|$)`,
  nasty: `
    (rude|nasty|toxic|abusive|horrible|awful|terrible|condescending|arrogant|hostile|aggressive|
      disrespectful|unreasonable|unprofessional|obnoxious|vile|petty|dismissive|impossible|insufferable|
      manipulative|vindictive|snarky|bitchy|catty|unfriendly|jerk|asshole|arsehole|dick|prick|bully|
      nightmare|tyrant|bitch|narcissist|narcissistic|confrontational|controlling|spiteful|cruel|demeaning|
      belittling|patronising|patronizing|unbearable|unapproachable|sexist|racist|creepy|smug|psycho|douche|
      twat|control freak|know it all)
    two faced`,
  praise: `
    (great|good|nice|excellent|amazing|brilliant|fantastic|awesome|outstanding|solid|stellar|superb|
      impressive|wonderful|lovely|cracking) (job|=work|catch|stuff|effort)
    well done, spot on
    (proud of|impressed with|impressed by|pleased with|happy with|thrilled with|delighted with) (me|my|
      how i|you|the work|the result)
    the (best|cleanest|clearest|neatest|tidiest|strongest|fastest|smoothest|kindest|nicest)
    a (lifesaver|star|natural|legend|rockstar|godsend|credit to), an asset
    (handle|do|done|run|explain|manage) ~3 (well|brilliantly|perfectly|beautifully|great)
    (nailed|smashed|crushed) it, make ~2 difference, without (me|you), lucky to have
    (beautiful|gorgeous|perfect|exceptional|terrific|incredible|top|tidy|neat|clean|strong|quality|textbook|
      phenomenal) (job|=work|stuff|effort)
    (cracking|great|brilliant|lovely|excellent|superb|beautiful|terrific|fantastic|strong|top) (story|piece|
      report|lesson|session|pitch|presentation|call|save|shift|draft|analysis|cut|weld|service|result|
      write up|handover|demo|talk)
    a model of, (@nobody else|only you) could`,
  stranger: `
    (^|a|some|this|one|old|drunk) (man|woman|lady|guy|bloke|dude|gentleman|couple), a grown (man|woman)`,
  staff: `
    (nurse|people|person|staff|cook|chef|server|driver|men|guy|teacher|tech|carer|aide|picker|packer|agent|
      porter|doctor|dev|body|pair of hands)`,
  /** What a workload is counted in. */
  unit: `
    (patient|order|class|case|table|account|request|client|delivery|stop|parcel|drop|cover|essay|room|bed|
      resident|family|form|sample|script|referral|claim|return|call|chart|pallet|box|checkout|booking|
      appointment|visit|kid|student|file|application|job|package|paper|unit)`,
  alert: `
    (phone|slack|=teams|bell|buzzer|radio|pager|bleep|doorbell|notification|ping|whatsapp|call light|walkie|
      tannoy|intercom|dms|messages)`,
  /** What tells the writer what to do. */
  brief: `
    (instruction|direction|requirement|brief|spec|priority|goal|expectation|scope|guidance|guideline|
      objective|strategy|roadmap|ownership|criteria|remit|policy|procedure|protocol|job description|
      drawings)`,
  unsure: `
    (no idea|no clue|not sure|unsure|who knows|anyones guess), @not (know|understand)
    @cant (tell|work out|figure out|say)`,
  /** What the writer contributes. */
  contribution: `
    (idea|suggestion|input|proposal|point|concern|contribution|effort|=work|opinion|warning|research|photos)`,
  rage: `
    (yell|shout|scream|swear at|=swearing|curse|cuss|rant|rage|threaten|explode|=snapped|berate|kick off|
      lose it|blow up|go off on|go ballistic|go mad|flip out|have a go at|make a scene|throw a fit|tantrum|
      meltdown|roar|bellow|screech|holler|erupt|seethe|go mental|go berserk|go nuts|hit the roof|
      lose the plot|hissy fit)
    =bark`,
  mistreated: `
    (yelled|shouted|screamed|snapped|sworn|barked|cursed|spat) at
    (humiliated|belittled|bullied|undermined|threatened|overruled|mocked|patronised|abused|insulted|berated|
      punched|harassed|cussed out|chewed out)`,
  sickOf: `
    (hate|resent|confront|sick of|fed up with|tired of|had it with|stand up to|snap at|scared of|
      @cant stand|@not trust)
    (furious|angry|mad|annoyed|frustrated|pissed) (at|with)`,
  /** Rude behaviour that is friction only beside a person. */
  slight: `
    (sigh|smirk|scoff|sneer|tut|huff|glare|scowl|sulk|shrug|mock|mimic|imitate|snort|shush|refuse|threaten|
      accuse|insult|belittle|humiliate|undermine|blame|imply|sabotage|intimidate|harass|bully|sarcastic|
      sarcastically|sarcasm|rude|rudely|petty|needy|dramatic|hysterical|snarky|snide|snippy|snotty|stroppy|
      curt|frosty|icy|nasty|spiteful|smug|hostile|condescending|patronising|dismissive|disrespectful|
      defensive|audacity|liar|lied|lies|threat|tirade|tantrum|strop|jab|eye roll|the nerve|the cheek|
      whatever $|snapped|snipe|bickering|eggshells|atmosphere|deliberate|deliberately|to my face|
      beneath him|answer back|take a joke|good sport|square up|when i confronted|in confidence)
    (he|she|they|just|and) =laughed, laugh (it off|at my|at the), act like (im|i)
    tell me (not to|to stop|to grow|to calm|to relax|to lighten|to be careful|to be very careful|to know|
      to mind|i should be grateful)
    too (sensitive|emotional), @rage
    (throw|chuck|hurl|slam|kick|bang|snatch|rip|bin) (a|the|my|@their|it|them)
    @not (speak|talk|look|say a word|say hello|say good morning) (to|at) (me|each other)
    stop (speaking|talking) to me
    (ignore|blank|avoid|interrupt|correct|overrule|dismiss|embarrass|contradict) me, cut (me off|across me)
    (comment|joke|remark|crack|dig) (about|on|at) (my|me), (my|@their) (accent|weight|expense), in my face
    (not|isnt) (my|@their) problem
    (get|turn) (funny|short|shirty|arsey|snappy|personal|huffy|mad|angry) (with|about|when|at|$)
    (keep|bite|hold) my (cool|tongue|temper), (not|never) apologise, no apology
    lucky to (be here|have a job|be employed)
    tell me (not to|to stop|to calm|to smile|to toughen|to get over|to watch|i should be grateful)
    when i (raise|push|complain|object|challenge|question|point|said no), (baby|silly|mocking) voice
    @not say (hello|hi|good morning|a word), (snap|click) @their fingers
    call me (love|sweetheart|darling|princess|lazy|bossy)`,
  /** Negative judgements of work. */
  faulted: `
    (sloppy|careless|lazy|amateur|amateurish|unprofessional|unacceptable|subpar|substandard|incompetent|
      disorganised|disorganized|abrasive|underwhelming|shoddy|naive|weak|thin|poor|garbage|rubbish|trash|
      crap|useless|boring|bland|dull|messy|terrible|awful|embarrassing|disappointing|unreadable|generic|
      dated|unhelpful|robotic|lifeless|clunky|shallow|superficial|inadequate|unprepared|unconvincing|
      disgrace|lack|mediocre|inedible|worst|@not good enough|not up to|a mess|a joke|below standard|ramble|
      waffle|mumble|drone|disengaged|unfriendly|unapproachable|unreliable|unfocused|untidy|illegible|
      incoherent|inconsistent|inaccurate|incomplete|insufficient|unsatisfactory|unsafe|unusable|unclear|
      confusing|stale|childish|cheap|ugly|wonky|crooked|uneven|patchy|rushed|scruffy|filthy|wooden|stiff|
      slow|wordy|vague|basic|pathetic|shocking|appalling|atrocious|dreadful|horrible|hideous|disgusting|
      soggy|overcooked|flawed|trivial|simplistic|uninspired|forgettable|nonsense|drivel|liability|shit|
      shite|bad|worse|lowest|slowest|miss the point|need work|need improvement|waste of|bottom of the|
      below par|no eye contact|weakest|timid|unoriginal|laughable|hopeless|butchered|botched|ruined|
      slipping|complacent|chaotic|clumsy|rude|cluttered|muddled|bloated|overcomplicated|overengineered|
      disaster|mess|sucks|lousy|irresponsible|carelessness|dishwater)
    too (slow|quiet|blunt|long|soft|wordy|salty|harsh|basic|negative|aggressive)
    @not ~2 (enough|professional|strategic|leadership material|what ~1 asked|what ~1 wanted|publishable|
      usable)
    (look|read|sound|taste) like (a|it|something|id|i), (look|read|sound|taste) like, what not to do
    how not to
    too (fast|loud|short|casual|formal|technical|dense|direct|cautious|strict|nice|safe|chatty|simple|
      complicated)
    talk too much`,
  /** Actions that can be done wrongly. */
  action: `
    (send|give|use|order|put|enter|book|load|ship|deliver|attach|email|cut|pick|print|charge|quote|pay|type|
      key|delete|merge|push|deploy|run|hang|grab|call|write|mark|label|upload|install|drill|pour|serve|ring|
      take|bring|read|copy|paste|post|file|sign|tell|set|pack|bill|invoice|pull|wire|paint|make|drive|drop|
      chart|log|scan|submit|share|teach|approve|fit|measure|add|apply|get|program|mix|spray|dispense|refund|
      text|publish|go to|turn|bag|dye|dose|route|address|cc|assign|transfer)`,
  finished: `
    (finished|completed|submitted|delivered|fixed|cleared|closed|wrapped|filed|published|cracked|sorted|
      drafted|sent off|handed in|handed over|knocked out|got through|powered through|turned in|signed off|
      caught up on)`,
  upset: `
    (ugh|argh|fml|ffs|wtf|again|insane|ridiculous|unbelievable|seriously|fuming|furious|annoyed|annoying|
      frustrated|frustrating|stressful|stress|gutted|cried|tears|shaking|hate|fed up|sick of|help $|😩|😤|😡|🙄|
      🙃|😬|😭)`,
  glad: `
    (proud|chuffed|buzzing|thrilled|relief|relieved|satisfying|yay|woohoo|happy|glad|touched|beaming|love|
      feel good|feel great|made my day|🥹|😊|🥳|🎉|finally|yess|phew|woo|boom|hooray|hurrah|delighted|pleased|
      stoked|elated|grinning|smiling|floating|glowing|celebrate|satisfied|satisfaction|🙌|💪|🚀|✅|😁|😄|🥰|☺|❤|
      happy dance|good day|great day|best day|ill take it|get in $|teared up|welled up|framing it)`,
  able: `
    (good|smart|clever|talented|fast|quick|experienced|qualified|strong|capable|skilled|senior|technical|
      tough|competent|creative|bright)`,
  occupation: `
    (nurse|midwife|midwives|doctor|carer|aide|hca|cna|porter|paramedic|pharmacist|dispenser|physio|vet|
      groomer|teacher|lecturer|tutor|librarian|postdoc|researcher|cook|chef|server|waiter|waitress|
      bartender|barista|baker|host|hostess|dishwasher|cashier|clerk|teller|receptionist|secretary|
      housekeeper|cleaner|caretaker|janitor|stylist|barber|guard|officer|attendant|dev|developer|engineer|
      tester|designer|analyst|copywriter|writer|reporter|translator|accountant|associate|paralegal|
      recruiter|rep|agent|planner|coordinator|assistant|trainer|caseworker|worker|volunteer|driver|courier|
      rider|picker|packer|loader|operator|machinist|welder|fitter|mechanic|tech|technician|sparky|
      electrician|plumber|joiner|chippy|carpenter|plasterer|brickie|roofer|painter|labourer|scaffolder)`,
  person: `
    (@boss|@peer|@client|@name|@occupation|he|she|mentor|senior|student|pupil|family|someone|everyone|lad|
      lady|inspector|auditor|judge|author|reader|donor|stakeholder|=hr|union|kid|girl|boy)`,
  anxious: `
    (panic|panicking|panicked|panicky|freaking|sweating|sweats|sweaty|stress|stressful|anxious|anxiety|
      nervous|worry|scared|terrified|frightened|dread|uneasy|queasy|nauseous|nervy|jittery|yikes|eek|gulp|
      screwed|doomed|fucked|bricking|pray|😬|😰|😱|😨|😭|😩|🫠|🥲|oh god|oh no|send help|help me $|kill me|god help|
      no pressure $|cold sweat|knot in my|stomach ache|shaky|clammy|palpitations|hyperventilating|flapping|
      frazzled|^ help $|my pulse|argh|cool cool|uh oh|frantic|nerves|sick with|tense|aagh|ahh)
    feel ~2 sick, (my|the) (stomach|chest|gut), stomach (in|drop|churn|knot|turn)
    heart (in my|pounding|racing|sank|going), on edge, (lie|lay) awake, @cant (sleep|breathe)
    hand (shaking|trembling), (chew|bite) ~2 (pen|nails|lip), (jaw|teeth) (clenched|grinding), wake up at #
    bad feeling, heart [still] (going|thumping|hammering), tension`,
  hurt: `
    (ouch|stung|sting|hurt|harsh|brutal|humiliating|humiliated|replaying|cried|crushed|deflated|gutted|
      mortified|smarting|bruised|oof|wince)
    in front of (everyone|the whole|the team|the class|customers|the client|the others), hard to hear
    take it personally`,
  pastVerb: `
    (*ed|sent|gave|put|cut|took|left|made|ran|wrote|told|set|paid|sold|bought|brought|built|drove|hung|rang|
      read|threw|went|got|did|came|sat|stood|spent|lent|found|saw|said|held|kept|taught|drew|led|won|fed|
      laid|shut|hit|let|dug|spoke|caught)`,
  conflict: '(@hostile|@harsh|@slight|@quarrel)',
  /** Signs that nothing is wrong. */
  calm: `
    (all fine|all good|was fine|went fine|no drama|no problem|no bother|no issues|no complaints|no rush|
      no hurry|no stress|as planned|as usual $|as rostered|nothing special|nothing much|nothing to report|
      nothing to do with us|dont mind|didnt mind|suits me|for once|for a change|uneventful|peaceful|relaxed|
      relaxing|manageable|comfortable|comfortably|pleasant|leisurely|bliss|blissful|chill|ordinary|routine|
      steady|no big deal|no harm)
    (quiet|easy|nice|calm|normal|slow) (one|day|shift|night|morning|afternoon|week|pace)`,
  /** Signs that an unnamed person is a client. */
  transaction: `
    (refund|receipt|=bill|=charge|charged|charges|price|quote|invoice|deposit|discount|voucher|coupon|
      warranty|=fee|=fare|=paid|paying|booking|appointment|reservation|=order|parcel|prescription|haircut|
      latte|meal|steak|waiting room|counter|checkout|the =till|reception|queue|salon|shop|store|
      drive through|her dog|her cat|her hair|their money)`,
  /** A word that may stand between any two terms of a phrase. */
  filler: `
    (just|really|actually|basically|literally|totally|completely|absolutely|utterly|honestly|simply|even|
      ever|also|already|finally|now|very|properly|bloody|fucking|damn|quietly|suddenly|officially|
      apparently|genuinely|seriously|constantly|somehow|entire|whole|single|both|all|personally|publicly|
      definitely|clearly)`,
  iam: '(im|i be|ive been|i have been)',
  dozens: `
    (##|thirteen|fourteen|fifteen|sixteen|eighteen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|
      hundred|thousand)`,
  number: '(#|one|two|@many|@dozens)',
  /** Someone at work other than the writer. */
  other: '(@boss|@peer|@name|@occupation|he|she|mentor|senior|someone)',
  focus: '(focus|concentration|flow|train of thought|thoughts|attention|deep work)',
  credit: `
    (credit|thanks|thank you|praise|glory|applause|recognition|acknowledgement|acknowledgment|appreciation|
      mention|shoutout|shout out)`,
  workplace: `
    (company|firm|business|startup|store|shop|plant|factory|branch|restaurant|depot|agency|cafe|clinic|mill|
      site|office|department|division|unit|school|ward|warehouse|studio|lab)`,
};

export const GRAMMAR: Grammar = {
  negations: `
    (@not|cant|cannot|couldnt|@nobody|nothing|without|hardly|barely) ~4
    (no|zero|less|fewer|neither|nor|rarely) ~3, no longer ~4
    (hope|hopefully|wish|imagine|pretend|dreamt|dreamed) ~7
    (would|will|ill|gonna|should|must|wanna|gotta|might|lets) ~3
    (want|need|plan|=going|aim|try|intend|about|supposed|meant|like|love|yet|promise|hope|=expect|
      =expecting|forward|ready|fail|refuse) to ~3
    (=thought|expect|worried|afraid|feared|sure|assumed) (id|i would|wed|hed|shed|theyd|it would|
      i was going to) ~5
    (expected|expecting|braced for) (a|the|it|to be|to get|chaos|worse|trouble) ~4, (nearly|almost) ~1
    (avoid|dodge|rather than|lack of|free of|free from) ~3
    @outsider (be|get|have|feel|keep|lose|work|say|just|finally|might|start) ~7
    (article|podcast|book|documentary|news|video|post|story) (about|on) ~5
    (his|her) (firm|company|boss|job|manager|employer) ~8, (news|article|paper|radio|headline) say ~9
    read (that|about) ~8, ^ [my] @outsider *ing ~7
    @outsider ~4 (=says|=said|telling me|told me about|venting|vented|moaning|complaining) ...
    (another|the other|a different|next doors|a rival) (branch|store|company|firm|school|hospital|site|
      depot|office) ~7
    (episode|show|film|novel|thread|poster|leaflet|quiz|joke|meme) (about|on|where) ~7
    tell me about @their ...
    (piece|story|essay|report|policy|survey|lesson|lecture|a talk|slides|module|course|training|guidance|
      display|assembly) (on|about) ~3
    (ask|question|form) about ~1, (willing|opportunity|chance|option|able) to (work|give|do) ~4
    ^ [my] (goal|plan|todo|to do) [for] [@soon|next week] $ ~6, (if|unless) ~5
    (saw|heard) (on|in) the news ..., ^ (mums|dads|moms) ~7
    @outsider (boss|manager|company|firm|job|work|office|team|colleague|deadline|been) ~9
    at (his|her) (firm|job|work|company|agency) ...`,
  terminators: `
    (but|and|because|though|although|then|until|when|while|since|after|except|which|im|just), so (i|we), # k
    @cant (stop|believe|help|shake|remember|deal with|handle|take|cope with|face|stand)
    (never|not) (been|felt) (so|this|more), not (only|to mention|gonna lie)
    no (wonder|joke|surprise|idea|matter|doubt|lunch|break|sleep|warning|notice|reason), nothing but
    (as|even) if, (didnt|never|wasnt) expect, without (being asked|asking|warning), no way
    not (bad|half bad), never (again|mind), without (a word|complaint|me asking|fuss)
    (tell you|tell me|say|know|sure|wonder|ask|idea) (if|whether), @not even cover, @not stop
    so [that] i (wouldnt|didnt|wasnt)
    (patients|clients|customers|residents|pupils|brides) (wife|husband|brother|boyfriend|girlfriend|niece|
      nephew)
    (barely|hardly) (keep|cope|stand|awake)
    (@nobody|they|he|she) will (say|tell|confirm|look|own|decide|explain|sign), keep trying to
    (need|want) to be ccd
    @not have the (brain|hands|head|eye|stomach|talent|knack|temperament|personality|patience|skills|mind|
      ability|instinct)
    going to (miss|be late|lose my|be cut|be axed|burn out), (wont|not) pass
    going to (get|be) (fired|sacked|let go|laid off|made redundant)
    (he|she|they|@client|@boss|@peer) tried to, # kg, if i be, (they|he|she|people) will not stop
    (less|not) bad at, no questions, (hear|see|find out) if, @cant keep my head, will i still`,
  stopPhrases: `
    (tech|it|customer|child|life|technical) support
    support (ticket|queue|bracket|worker|staff|role|agent|desk), (machine|deep|e) learning
    learning (support|disability|difficulty|objective|platform), fire (drill|alarm|up|off)
    thank (god|goodness|heavens|fuck|christ)
    (overtime|ot|micromanagement|layoffs|politics) be (rare|optional|minimal|nonexistent|unheard of|
      discouraged)
    (overtime|ot) [be] [generally|always] (permitted|available|allowed|offered), (overtime|ot) be on offer
    error (state|message|handling), learning and development`,
};
