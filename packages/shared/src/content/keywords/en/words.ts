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
  because bc cos coz cuz, people ppl, tomorrow tmrw tmr tmw, through thru, and &, hour hr hrs, minute min mins
  week wk wks, weekend wknd, year yr yrs, meeting mtg mtgs meetin, message msg msgs, manager mgr manger
  management mgmt, colleague collegue collegues colleage, customer cust costumer, thanks thx
  deadline dealine deadine dedline, exhausted exausted exhuasted exhasted, overwhelmed overwelmed overwhelmd
  interrupt interupt interupted interupting, interruption interuption interuptions, learned learnt, very v
  criticise criticize criticized criticizes criticizing
  realised realized, recognise recognize recognizes, recognised recognized, apologise apologize apologized
  finally finaly, really rly, about abt, rumour rumor rumors, build built, sell sold, buy bought
  choose chose chosen, draw drew drawn, ring rang rung, hear heard, hide hid hidden, lend lent, dig dug
  shake shook shaken, wear wore worn, win won, freeze froze, grow grew grown, begin began begun, show shown
  forward fwd, someone somebody, everyone everybody, anyone anybody, department dept, because cause
  tonight tonite, second sec secs, tuesday tue tues, wednesday wed weds, thursday thur thurs, friday fri
  you u ya, your ur, please pls plz, okay ok, organise organize organized, favourite favorite favorites
  favour favor favors, neighbour neighbor neighbors, appointment appt appts, grind ground, tie tied tying
  owe owed`;

export const CLASSES: Record<string, Phrases> = {
  /** Function words that mark a sentence as English. */
  english: `
    (i|and|of|for|was|with|is|at|we|you|he|she|they|that|this|have|had|not|but|are|from|his|her|our)
    (met|the) (the|my|a|an|him|them|some|client|team), (today|yesterday|been|were|will|just|its|im)
    (about|after|again|because|by|got|into|there|what|when|who|dont|didnt|cant|ive|then|their|has)`,

  boss: `
    (boss|manager|supervisor|director|foreman|forewoman|gaffer|superintendent|principal|headteacher|
      headmaster)
    (ceo|cto|cfo|coo|vp|gm|md|hod|slt|tl|dean|founder|superior|sergeant|chief|exec|micromanager|preceptor)
    (team|tech|shift|line|project|floor|crew|group|site|my|our) (lead|leader)
    (the|new) =lead, head of, higher ups
    (the|my|our|department|dept|deputy|assistant) =head (said|told|teacher|called|just|keeps|has|wants|of)
    (head|sous|exec|executive) chef, (^|the) =chef, (charge|head) nurse, ward sister, matron
    (the|my|our) attending
    (^|the|senior|audit|managing|engagement|tax) =partner
    (^|the|store|shop|our|cafe|salon|restaurant|bar|hotel|garage|business|agency|studio|practice|gym|farm|
      franchise|company|new) =owner
    (my|the|our|^) (editor|pi|advisor), (management|leadership|sup|sarge|registrar)
    (^|the) (surgeon|=consultant|captain|producer|dentist)
    (deputy|bursar|controller|overseer|chargehand|ganger|skipper|guv|governor|commander|lieutenant|purser|
      dispatcher|maitre|svp|cmo|cio|agm|cd|prof|professor)
    (the|my|our|new|deputy|^) =head, (nurse|sister|officer|person) in charge
    (^|the|our|my) (sous|=lead|=charge|=owners|=partners|chairman|president)
    (upper|top) (brass|floor), (my|our) employer, (my|our|in) (1:1|one to one|one on one)
    (owners|managers|bosses) been
    (head|chief|lead|master|supervising|principal) (@occupation|partner|gardener|brewer|butcher|groom|waiter|
      concierge|solicitor)
    (news|night|desk|features|managing) editor, editor in chief
    (branch|section|unit|year|team|group|regional|area) =head
    the farmer (said|swore|promised|told|says)
    (tense|awful|horrible|rough|awkward|bad|todays) (1:1|one to one|one on one)`,
  peer: `
    (colleague|coworker|teammate|workmate|peer|crew|teammember|counterpart)
    co (worker|teacher), team (mate|member), (my|the|our|whole|other|another|^) team
    (day|night|morning|evening|other|last|previous|late|early) (shift|staff)
    (another|other|fellow|senior|junior|new) (nurse|teacher|dev|developer|engineer|rep|server|driver|designer|
      analyst|cook|agent|guy|girl|tech|cashier|department|staff)
    (sales|marketing|finance|ops|qa|product|design|dev|backend|frontend|kitchen|warehouse) (team|guy|lot|
      people|staff)
    the (girls|guys|lads|others) (in|at|on|from)
    (guy|girl|woman|someone|people|lady) (at work|on my team|in the office)
    (other|another|fellow) (@occupation|stylist|barista|mechanic|waiter|waitress|receptionist|cleaner|guard|
      trainer|operator|lad)
    (staffroom|staff room|break room|breakroom|deskmate|the lads)
    (guy|girl|woman|bloke) (next to|opposite|beside) me
    (sales|dispatch|kitchen|ops|qa|design|product|marketing|finance) (and|vs) (sales|dispatch|ops|qa|dev|
      engineering|production|front|support)
    (other|another|fellow|senior|junior|older|second) ~2 @occupation
    (desk|bench|office|lab|crew|shift|cube|pod|van|line|work|job share|teaching) (mate|partner|neighbour|
      buddy|friend|bestie|wife)
    (one|two|some|most|rest|half|none) of (the|my|our) ~2 (@occupation|lad|girl|guy|team|others)
    (crewmate|labmate|officemate|oppo|cofounder|coteacher)
    co (workers|pilot|author|lead|host)
    (my|our) (ta|assistant|apprentice|junior|second|opposite number|relief)
    (front|back) of house, (foh|boh)
    (day|night|morning|evening|weekend) (crew|team|lot|nurse|guard|girl|guy|fill)
    (my|the) job share
    ^ (=nights|=days|=earlies|=lates|=sales|=marketing|=dispatch) (left|leave|never|didnt|keep|blame|promise|
      forgot)
    (guy|girl|woman|bloke|lad|lady) (on|at|in) the next
    (both|all|two) of us on
    (the|a) @occupation (opposite|next to me|beside me|behind me|at the next|on the next|i share|i work with)
    the (other|sound|it|new|night|maintenance|warehouse) (guy|girl|bloke|lad|woman)
    (other|another|fellow) (guide|medic|crew|hand|temp|intern|trainee|apprentice|lawyer|freelancer)`,
  client: `
    (client|customer|patient|pt|guest|passenger|caller|shopper|diner|tenant|buyer|prospect|homeowner|patron|
      punter)
    (a|one|angry|another|the|this|that|^) (parent|relative|resident|regular|rider|visitor)
    table #, the (bride|couple)
    (patient|pt|pupil|student|resident|kids|childs|boys|girls) (mum|mom|dad|mother|father|parent|son|daughter|
      wife|husband|family)
    (a|one|another) (mum|mom|dad|father|mother|family member)
    (bed|room) # [s] (son|daughter|wife|husband|family)
    (man|woman|lady|guy|bloke) (at|on|in) [the|my] (counter|till|register|checkout|phone|table|queue|line|
      window|drive|reception|bar|bus)
    (pts|groom|applicant|claimant|subscriber), (dog|cat|pet|car|home) owner, (a|gym) member
    (resident|seller|leaseholder|policyholder|borrower|debtor|constituent|ratepayer|motorist|commuter|tourist|
      holidaymaker|attendee|sponsor)
    (service user|member of the public|account holder|bridezilla)
    (his|her|their|whose) (mum|mom|dad|mother|father|son|daughter|parents)
    =parents, (table|party) of (#|@many), (stag|hen) (party|group)
    (man|woman|lady|guy|bloke|couple) in (room|seat|bed|bay|#)
    (brides|grooms) (mother|mum|mom|father|dad|sister)
    owner of (the|a) (dog|cat|car|spaniel|puppy|horse|house|flat)
    (dad|mum|mom|mother|father) (at|in) (pickup|pick up|drop off|the gate|the school gate|parents evening|
      reception|the playground)
    (patients|residents) (wife|husband|brother|sister|niece|nephew)
    (taxpayer|importer|exporter|shipper|consignee|retailer|wholesaler|advertiser|investor|donor|licensee|
      defendant|witness|inmate|prisoner|detainee|rough sleeper|moviegoer|ticket holder|drinker|gambler|
      householder|occupant|learner driver|fare dodger|end user)
    (seat|row|room|cabin|bed) # (called|threw|shouted|complained|demanded|kept|wanted|screamed)
    # (b|c|d|e|f) (called|threw|shouted|complained|demanded|kept|wanted|screamed)
    (dad|mum|mom|mother|father) in the waiting room`,
  /** People from outside work. */
  outsider: `
    (wife|husband|hubby|boyfriend|girlfriend|bf|gf|fiance|fiancee|spouse|roommate|flatmate|housemate|
      neighbour|neighbor|landlord)
    (cousin|uncle|aunt|grandma|grandpa|grandmother|grandfather|niece|nephew|grandson|granddaughter|my toddler|
      brother)
    (my|our|^) [little|older|younger|best|old|oldest|youngest] (mum|mom|dad|mother|father|sister|son|daughter|
      friend|baby|dog|cat)
    my (partner|parents|kid|child|children|family|ex|mate)
    (a|old) friend`,
  /** Common given names. One that spells a Vietnamese syllable needs English context. */
  name: `
    (aaron|abby|adam|ahmed|aisha|alan|alex|ali|alice|alison|amanda|amara|amir|amy|ana|andre|andrea|andrew|
      andy|angela|anika|anita|ann)
    (anna|anne|anya|arjun|ashley|barb|barry|baz|becky|beth|bev|bob|brad|brenda|brett|brian|callum|carl|carla|
      carlos|carmen|carol|cath)
    (charlie|chen|chloe|chris|claire|colin|connor|craig|dana|daniel|danny|darren|dave|david|deb|debbie|dee|
      denise|derek|diane|diego)
    (dmitri|dom|donna|doug|ed|eddie|elena|ellie|emily|emma|eric|erin|farah|fatima|femi|fiona|fran|gareth|gary|
      gaz|gemma|george|gina)
    (gloria|graham|greg|hana|hannah|harry|hassan|heather|helen|ian|imran|ines|ivan|jack|jackie|jake|jamal|
      james|jamie|jane|janet|janice)
    (jason|jay|jeff|jen|jenna|jenny|jess|jill|jim|jo|joan|joe|john|jon|jonas|jordan|jorge|jose|josh|juan|
      jules|julie|kai|karen|karl|kat)
    (kate|katie|kayla|keith|kelly|ken|kev|kevin|kofi|kyle|laura|lauren|leah|lee|lena|leo|liam|linda|lisa|liz|
      lorna|lou|lucy|luis|luke)
    (lynn|maggie|mandy|marco|marcus|maria|marie|marta|martin|mary|matt|maureen|maya|meg|megan|mei|mel|mia|
      michael|michelle|mick|miguel)
    (mike|mira|moira|nadia|naomi|natalie|neil|nick|nicole|nina|noah|nora|olga|olivia|ollie|omar|owen|pam|pat|
      paul|paula|pedro|pete)
    (peter|phil|priya|rachel|raj|ravi|ray|richard|rick|rita|rob|ron|rosa|ross|ruth|ryan|sally|sandra|sandy|
      sanjay|sara|sarah|scott|sean)
    (shane|sharon|shaz|sheila|simon|sofia|sophie|stacey|steph|steve|stu|susan|tanya|tara|tariq|tash|terry|
      tess|theo|tina|todd|tom|tomas)
    (tony|tracy|trev|trevor|trish|tyler|val|vik|wei|wendy|yusuf|zara|zoe)
    (with|and|but|from|when|because) (=ben|=dan|=kim|=mo|=sam|=tim)
    ^ (=sam|=dan|=kim)
    (abdul|adele|aidan|alfie|amit|angie|anton|archie|asha|bea|bella|bernie|beth|bilal|bryan|caro|cass|
      chantelle|cheryl|cindy|clara|clive|dale|damien|danielle|declan|deepa|des|dina|dylan|elaine|eli|ella|
      esther|ethan|eva|ewa|felix|finn|fred|freya|gabe|gail|geoff|gill|glen|gus|gwen|halima|hamza|harriet|
      holly|hugo|ibrahim|irene|isla|jacob|jade|jasmine|jean|joanne|jodie|joel|jonah|joyce|judith|kasia|kaz|
      kerry|khalid|kieran|kirsty|kwame|lara|larry|len|lewis|lily|lindsay|luca|lydia|magda|malik|marge|
      margaret|mario|milo|molly|mona|monica|nat|nathan|niamh|nigel|nikki|norma|oscar|paolo|patrick|paulo|
      piotr|polly|rafa|rahul|rana|reece|renee|rhys|ricky|robyn|roger|rory|rosie|roy|ruby|russ|sadie|samir|
      sana|sasha|seb|shannon|shaun|shelley|sian|siobhan|sonia|stan|stella|stuart|sunita|suzy|tamsin|tasha|ted|
      toby|tomasz|tracey|vanessa|vera|vicky|vince|viv|wayne|yasmin|yvonne|zach|zainab)`,
  /** A `..` gap stops at one of these, so an action belongs to the person named last. */
  role: '(@boss|@peer|@client|@outsider)',

  /** A text with one of these is about work. */
  work: `
    (@boss|@peer|@client|@task|@meeting)
    (=work|working|worked|job|office|shift|company|employer|employee|staff|team|management|workplace)
    (career|role|department|desk|ward|clinic|warehouse|factory|site|rota|roster|payroll|salary|deadline|
      overtime|sales|inbox|slack)
    (prod|production|sprint|classroom|student|pupil|vendor|supplier|stakeholder|intern|trainee|apprentice|
      mentor|senior|leadership|handover)
    (nurse|dispatch|depot|finance|legal|qa|ops|marketing|procurement|maintenance|kpi|quota|appraisal|
      probation|workload|admin|=hr|excel|pallet)
    (lab|studio|salon|pharmacy|surgery|ambulance|theatre|shop floor|stockroom|loading|dock|bay|yard|plant|
      mill|farm|harvest|branch|firm|agency|store|counter|the =till|reception)
    (van|truck|lorry|forklift|crane|scaffold|concrete|plaster|weld|lathe|spindle|rig|install|sparky|
      electrician|plumber|contractor|subbie|inspector|engineer|developer|solicitor|lawyer|accountant|auditor|
      reviewer|editor|teacher|tech|carer|chef|cashier|barista|driver|mechanic|union)
    (orders|stops|parcels|deliveries|route|caseload|referral|samples|scripts|meds|dose|scrubs|uniform|hi vis|
      hard hat|lesson|curriculum|research|experiment|grant|portfolio|newsletter|roadmap|server|database|query|
      ledger|accounts|tax|vat|claim|refund|stock|quote|deal|commission|promotion|colleagues|training|on call|
      clock out|clock in|head office|service|grill|batch|line #|year #|funding|permit|court|recruiting|
      profession|business|industry|hired)
    @occupation
    (hotfix|repo|api|staging|bugfix|refactor|codebase|kitchen porter|fryer|walk in|menu|covers|prep|aisle|
      shelf|shelves|planogram|checkout|cage|listing|viewing|valuation|tenancy|council|committee|hearing|
      tribunal|affidavit|bundle|pleading|casework|phonics|worksheet|ofsted|nativity|assembly|lecture|marking|
      thesis|assay|cohort|triage|cannula|discharge|obs|prescription|restaurant|cafe|hotel|bakery|workshop|
      garage|nursery|library|newsroom|cabin|cockpit|depot|tacho|trailer|tractor|herd|milking|rewire|boiler|
      snag|roof|gearbox|clutch|payslip|timesheet|wages|receipts|journal|expenses|booking|logo|copy|ads|shoot|
      edit|translation|freelance|gig|headset|queue|script|target|lanyard|badge|locker|canteen|clocked|
      coworking|startup|corporate|onboarding|position|promoted|customer service)
    (billing|billable|disclosure|timesheets|dealership|showroom|forecourt|newsdesk|byline|freight|customs|
      vessel|container|dough|ovens|pipetting|xray|kennel|foil|toddler room|caseworker)
    (aircraft|flight|galley|layover|gate|ramp|press|proof|plates|print run|leaflets|lambing|ewes|cattle|crop|
      spray|baler|stage|venue|delegates|coach|tour group|circuit|pipe|cable|medic|station|guide|patrol|tender|
      glossary|catalogue|shopfloor|tills|mop|toolbox)`,
  /** In a text that is not about work, a sentence with one of these earns nothing. */
  leisure: `
    @outsider
    (gym|workout|hike|marathon|yoga|jog|swim|football|soccer|basketball|tennis|golf|netflix|movie|=film|tv|
      episode|game|gaming)
    (puzzle|crossword|novel|=party|concert|beach|camping|garden|hobby|guitar|piano|recipe|sourdough|knit|
      crochet|laundry|lawn)
    (diet|hangover|hungover|clubbing|climbing|parkrun|ikea|diy)
    (work|worked|working) out at, (5|10) k, (long|morning|mile) (run|ride|walk), moving house
    (stag|hen do|pint|pub quiz|zelda|xbox|playstation|driving test|at home|my house|my flat|my apartment|
      vacation|relationship|dating)
    (watched|watching) (a|the|that) (show|series|documentary|drama|match)
    (five a side|padel|squash|netball|rugby|spin class|pilates|leg day|allotment|night out)`,

  task: `
    (task|project|report|ticket|bug|feature|release|migration|deck|slides|presentation|proposal|draft|invoice|
      audit|contract|spreadsheet)
    (backlog|paperwork|marking|grading|charting|budget|forecast|tender|bid|pitch|demo|campaign|submission|
      deliverable|shipment|rollout)
    (email|code|pr|deploy|deployment|launch|reconciliation|rec|stocktake|inventory|dashboard|prototype|mockup|
      spec|manuscript|filing|estimate)
    (month|year|quarter) end, lesson plan, go live
    (hotfix|patch|integration|rewrite|refactor|build|test suite|script|return|payroll|accounts|statement|
      bundle|brief|motion|application|grant|paper|article|chapter|translation|edit|proofs|artwork|drawing|
      quote|order|schedule|rota|newsletter|website|listing|assessment|care plan|case notes|write up|analysis|
      model|survey|handbook|catalogue|brochure)`,
  meeting: `
    (=meeting|meetings|mtg|standup|sync|retro|zoom|huddle|briefing|debrief|townhall|1:1|kickoff)
    (stand|catch) ups, check ins
    (conference|status|video|teams|planning|weekly|update|alignment) (=call|=calls)
    all hands, town hall
    (steerco|brainstorm|scrum|toolbox talk|sprint planning|grooming|offsite|inset)
    (pre meet|premeet|steering group|working group|board meeting|mdt|wash up|roundtable|touchpoint|touch base|
      one to ones|qbr|pd session)
    (all staff|team|group|client|zoom|project|daily|pipeline|forecast) call
    (parish|town|works|school) council, (quarterly|annual|pi|release) planning`,
  /** Equipment and services that work depends on. */
  system: `
    (system|server|network|vpn|internet|wifi|portal|database|staging|ci|pipeline|environment|env|software|
      computer|laptop|printer|scanner)
    (machine|line|press|forklift|crane|conveyor|oven|till|pos|erp|sap|crm|emr|ehr|power|rig|api|build|site|
      van|truck|equipment|github|jira)
    (gas|water|electric|electricity|boiler|fryer|freezer|dishwasher|compressor|generator|lift|hoist|ramp|
      digger|mixer|pump|tractor|combine|cnc|lathe|analyser|analyzer|autoclave|centrifuge|microscope|cluster|
      card reader|terminal|app|website|account|password|badge|fob|certificate|licence|license|aws|outlook|
      phones)`,
  /** Approvals and supplies that work waits for. */
  prerequisite: `
    (approval|signoff|signature|access|permission|permit|credentials|login|licence|license|clearance|
      authorisation|authorization|po)
    (parts|material|delivery|stock|supplies|drawings|data|assets|copy|figures|numbers|documents|files|
      inspection|decision|confirmation|keys)
    sign off, go ahead, green light, (code|legal|security) review
    (cert|certificate|paperwork|receipts|results|labs|answers|spec|designs|content|photos|sample|reagent|
      timber|steel|concrete|bricks|tiles|fabric|resin|part|payment|deposit|funding|budget|consent|referral|
      prescription|visa|references|auth|token|password)`,
  skill: `
    (skill|technique|trick|shortcut|tip|method|formula|approach|tool|framework|command|concept|hack|knack|
      pointers|basics|insight)`,

  /** The writer, who in a diary is often left out. */
  i: `
    (^|i|we|ive|weve|id|and|then|but) [just|finally|actually|also|totally|completely|have|had|somehow|already|
      even|successfully|today|stupidly]`,
  im: `
    (^|im|and|but|feel|=were|ive been|weve been|i be|we be|left me|leaves me|got me|has me|=been) [just|still|
      already|honestly|getting|feeling|all] [@very]`,
  very: `
    (so|very|really|totally|completely|absolutely|utterly|pretty|super|too|beyond|proper|bloody|fucking|
      extremely|mentally|physically|emotionally|quite|kinda|incredibly|constantly|always)
    a (bit|little)`,
  got: `
    (get|be|im|feel) [just|totally|completely|publicly|basically|properly|absolutely|always|constantly|really|
      so|a bit]`,
  my: '(my|our)',
  me: '(me|us)',
  their: '(his|her|their)',
  not: '(not|never|didnt|doesnt|dont|hasnt|havent|hadnt|isnt|arent|wasnt|werent|wont|wouldnt|aint)',
  cant: `
    (cant|cannot|couldnt), (can|could) (not|barely|hardly|never)
    (unable|not able|impossible|struggle|hard) to`,
  nobody: '(nobody|noone), no one, not (one|a single) person, none of them',
  many: `
    (3|4|5|6|7|8|9|10|11|12|13|14|15|20|30|40|50|three|four|five|six|seven|eight|nine|ten|eleven|twelve|
      fifteen|twenty|dozen|million|multiple|several)
    (so|too) many`,
  count: '(#|@many|one|two|a|an|a few|a couple of|half an|another|thirty|forty|ninety)',
  nth: '(third|fourth|fifth|sixth|seventh|tenth|umpteenth|hundredth), (3|4|5|6|7|8|9|10) (rd|th)',
  longDuration: `
    @count (hour|h|day|week|month)
    (all|half the|most of the|the whole|the entire|half my|my whole) (day|morning|afternoon|week|shift)
    (ages|forever|=hours|=days|=weeks), most of (my|our) (day|time|week)`,
  late: `
    (midnight|late|dark|dawn)
    (7|8|9|10|11|seven|eight|nine|ten|eleven) (pm|at night|last night|tonight|in the evening)
    (12|1|2|3|4|one|two|three|four) (=am|in the morning)
    the (small|early) hours
    (half|quarter to|quarter past|half past|gone|nearly|almost) (7|8|9|10|11|12|seven|eight|nine|ten|eleven|
      twelve)
    (all hours|stupid oclock|middle of the night)
    until (one|two|three|1|2|3) (every|again|last|most|$)
    late at night`,
  lateHour: '@late, (7|8|9|10|11|19|20|21|22|23|seven|eight|nine|ten|eleven)',
  timeOff: `
    (weekend|saturday|sunday|holiday|vacation|pto|evening|christmas)
    (day|night|week|time) off, (annual|sick|on|my) =leave, rest day`,
  soon: `
    (today|tonight|tomorrow|noon|midnight|eod|cob|monday|tuesday|wednesday|thursday|friday|mon|tues|wed|thurs|
      fri|yesterday|asap)
    in @count (minute|hour|h|day), this (week|afternoon|morning|friday), end of [the] (day|week|play)
    first thing, # (pm|am)
    (saturday|sunday|morning|lunchtime|close of play|eow)
    the # (th|st|nd|rd), next week, end of [the] (month|term|quarter), (at|by) (@many|one|two) $
    (dawn|daybreak|sunrise), @count (day|week) (from now|away)`,

  /** Done to the writer. Whoever was named last did it. */
  hostile: `
    (yell|shout|scream|snap|swear|bark|curse|cuss|snarl|rant|sneer|glare|spit|spat) (at|on) (@me|everyone|
      the whole|staff|employees|each other)
    (blow up|go off|lash out|have a go|kick off|lose it|go mad|go ballistic|go nuclear|flip out|explode|
      freak out) (at|on|with) @me
    (rude|nasty|horrible|awful|mean|short|snippy|snarky|snappy|cold|curt|hostile|aggressive|condescending|
      dismissive|sarcastic|vile|unfair|shirty|pissy|disrespectful) (to|with|towards) @me
    (angry|mad|furious|annoyed|pissed|livid|upset|cross) (at|with) @me
    (lose|lost) @their (temper|cool|rag|mind|shit), raise @their voice, roll @their eyes
    (belittle|humiliate|undermine|bully|insult|mock|threaten|patronise|patronize|gaslight|harass|berate|
      intimidate|ridicule|demean|sabotage|backstab|badmouth|disrespect|mansplain|accuse|blank|snub) @me
    (talk|speak) (down to|over) @me, (talk|speak) to @me like
    treat @me like [a|an|im] (child|idiot|dirt|crap|shit|garbage|servant|trash|kid|slave|stupid)
    throw @me under the bus, (get|be) [right|up] in my face, (bite|bit) my head off, hang up on me, pick on me
    lie (to|about) @me, take it out on @me
    call me [a|an] (stupid|idiot|useless|incompetent|names|liar|lazy|bitch|moron|thief)
    (cuss|curse) me out, make fun of (me|my), laugh (at me|in my face)
    (snide|snarky|nasty|sarcastic|catty|rude|sexist|racist|bitchy|cutting|snotty|condescending|shitty|
      snippy) [little] (comment|remark|email|message|reply|note|joke|tone|dig)
    passive aggressive, (silent treatment|cold shoulder), behind my back, (a|another|little) dig (at|about)
    make me cry, shut me down, storm (off|out), slam the (door|phone), mind my own business
    tell me to (shut up|fuck off|piss off|get over it|suck it up|deal with it)
    give me (attitude|grief|hell|a hard time)
    call me (every name|petty|needy|pathetic|a joke|a waste|a cow|a snake|dramatic)
    (roar|bellow|screech|hiss|growl|holler|sneer|lunge|swing|swung) at @me
    (shove|slap|punch|grab|push past|square up to|corner|stonewall|shush|heckle|taunt|goad|scapegoat|demonise|
      grope) me
    call me (a|an) ~1 (parasite|jobsworth|disgrace|muppet|clown|loser|snitch|grass|baby|child|robot|crook|
      scammer|nazi|monkey|donkey|idiot|moron|liar|bitch|cunt|prick|dick|twat|fool|nobody|slur)
    tell me (to get lost|to cry|to grow up|to man up|to sod off|to do one|to go to hell|to stay in my lane|
      to back off|to butt out|where to go|where to stick|where i could|to go back to|to shut it|to get out|
      to get stuffed)
    (throw|chuck|fling|flung|hurl|lob) ~4 at (me|my|us|the wall)
    (hate|dislike|despise|resent|target) me, pick (a fight|fights), (talk|talking) (trash|shit|crap|smack)
    give me (the finger|lip|abuse|a mouthful|evils|dirty looks)
    (treat|treats) (me|us|staff|employees|people|workers|you|everyone) (badly|poorly|terribly|unfairly|
      differently|like)
    make my life (hell|miserable|a misery|difficult), jump down my throat, wipe the floor with me
    tell me to (wind my neck|pipe down|zip it|keep my mouth|stop whining|stop moaning|stop complaining)
    (jab|wag|point|stick) (@their|a) finger, put me down, make my life a living hell, @not like me
    drive me (crazy|nuts|insane|mad|up the wall), get me (in|into) trouble
    (out to get|get on my nerves|has a problem with me|gang up on me|look down on me|boss me around|
      push me around|walk all over me|take advantage of me)
    (lay|laid|tear|rip|wade) into me
    call me a ~2 and (threw|told|stormed|spat|hung|walked)
    tell me not to (answer back|talk back|question|argue)
    say not to (answer|talk) back
    (weird|funny|off|frosty|odd|distant|arsey|stroppy|sharp|abrupt|huffy|catty|bitchy|icy|harsh|
      difficult) with me
    (be|get) on (my back|my case|at me)
    (dismiss|rubbish|shoot down|contradict|question|veto) (everything|anything|every word) i
    (ride|riding|hound|hounding|nag|needle|bait|belittling|stonewall) me
    (give|gave) me (the cold|a mouthful|stick|shit|crap|flak)`,
  quarrel: `
    (argue|argument|clash|fight|quarrel|bicker|squabble|spat|tiff|feud|friction|tension|conflict|
      confrontation|standoff|blowup|beef)
    (a|big|huge|another|massive|blazing|proper) row (with|over|about)
    (fall|falling) out, (butt|lock) (heads|horns), have words, get into it, a run in
    (shouting|screaming|slanging) match
    (heated|tense|ugly|frosty) (exchange|discussion|conversation|call|words|chat|moment|meeting|1:1)
    (get|turn) (heated|tense|ugly|nasty|personal)
    (at war|have it out|come to blows|at odds|not on speaking terms)
    and i @not (speaking|talking|get on|get along)
    (disagreement|dust up|blow up|barney|ruck|bust up|altercation|showdown|run in) (with|between|over)`,
  nasty: `
    (rude|nasty|toxic|abusive|horrible|awful|terrible|condescending|arrogant|hostile|aggressive|disrespectful|
      unreasonable|unprofessional|obnoxious|vile|petty|dismissive|impossible|insufferable|manipulative|
      vindictive|snarky|bitchy|catty|unfriendly)
    (jerk|asshole|arsehole|dick|prick|bully|nightmare|tyrant|bitch)
    two faced
    (narcissist|narcissistic|confrontational|controlling|spiteful|cruel|demeaning|belittling|patronising|
      patronizing|unbearable|unapproachable|sexist|racist|creepy|smug|psycho|douche|twat|control freak|
      know it all)`,
  praise: `
    (great|good|nice|excellent|amazing|brilliant|fantastic|awesome|outstanding|solid|stellar|superb|
      impressive|wonderful|lovely|cracking) (job|=work|catch|stuff|effort)
    well done, spot on
    (proud of|impressed with|impressed by|pleased with|happy with|thrilled with|delighted with) (@me|@my|
      how i|you|the work|the result)
    the (best|cleanest|clearest|neatest|tidiest|strongest|fastest|smoothest|kindest|nicest)
    a (lifesaver|star|natural|legend|rockstar|godsend|credit to)
    an asset
    (handle|do|done|run|explain|manage) ~3 (well|brilliantly|perfectly|beautifully|great)
    (nailed|smashed|crushed) it, make ~2 difference, without (me|you), lucky to have
    (beautiful|gorgeous|perfect|exceptional|terrific|incredible|top|tidy|neat|clean|strong|quality|textbook|
      phenomenal) (job|=work|stuff|effort)
    (cracking|great|brilliant|lovely|excellent|superb|beautiful|terrific|fantastic|strong|top) (story|piece|
      report|lesson|session|pitch|presentation|call|save|shift|draft|analysis|cut|weld|service|result|
      write up|handover|demo|talk)`,
  stranger: '(^|a|some|this|one|old|drunk) (man|woman|lady|guy|bloke|dude|gentleman|couple)',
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
      objective|strategy|roadmap|ownership|criteria|remit|policy|procedure|protocol|job description|drawings)`,
  unsure: `
    (no idea|no clue|not sure|unsure|who knows|anyones guess)
    @not (know|understand), @cant (tell|work out|figure out|say)`,
  /** What the writer contributes. */
  contribution: `
    (idea|suggestion|input|proposal|point|concern|contribution|effort|=work|opinion|warning|research|photos)`,
  rage: `
    (yell|shout|scream|swear at|=swearing|curse|cuss|rant|rage|threaten|explode|=snapped|berate)
    (kick off|lose it|blow up|go off on|go ballistic|go mad|flip out|have a go at|make a scene|throw a fit|
      tantrum|meltdown)
    (roar|bellow|screech|holler|erupt|seethe)
    (go spare|go mental|go berserk|go nuts|hit the roof|fly off the handle|flew off the handle|lose the plot|
      blow a gasket|throw a strop|throw a wobbly|hissy fit)`,
  mistreated: `
    (yelled|shouted|screamed|snapped|sworn|barked|cursed|spat) at
    (humiliated|belittled|bullied|undermined|threatened|overruled|mocked|patronised|abused|insulted|berated|
      punched|harassed|cussed out|chewed out)`,
  sickOf: `
    (hate|resent|confront|sick of|fed up with|tired of|had it with|stand up to|snap at|scared of|@cant stand|
      @not trust)
    (furious|angry|mad|annoyed|frustrated|pissed) (at|with)`,
  /** Rude behaviour that is friction only beside a person. */
  slight: `
    (sigh|smirk|scoff|sneer|tut|huff|glare|scowl|sulk|shrug|mock|mimic|imitate|snort|snigger|snicker|shush|
      refuse|threaten|accuse|insult|belittle|humiliate|undermine|blame|insinuate|imply|sabotage|intimidate|
      harass|bully)
    (sarcastic|sarcastically|sarcasm|rude|rudely|petty|needy|dramatic|oversensitive|hysterical|snarky|snide|
      snippy|snotty|stroppy|curt|frosty|icy|nasty|spiteful|smug|hostile|condescending|patronising|dismissive|
      disrespectful|defensive|audacity|liar|lied|lies|threat|tirade|tantrum|strop|jab|eye roll|dirty look|
      death stare|the nerve|the cheek)
    (he|she|they|just|and) =laughed, laugh (it off|at my|at the), (act|acts) like (im|i)
    tell me (not to|to stop|to grow|to calm|to smile|to toughen|to relax|to get over|to lighten|to be careful|
      to be very careful|to watch|to know|to keep my|to mind|i should be grateful)
    too (sensitive|emotional)
    when i (raised|brought|pushed|complained|objected|mentioned|challenged|questioned|pointed|called him|
      called her|confronted|said no)
    @rage
    (throw|chuck|hurl|slam|kick|bang|snatch|rip|bin) (a|the|my|@their|it|them)
    @not (speak|talk|look|say a word|say hello|say good morning) (to|at) (me|us|each other)
    stop (speaking|talking) to me
    (ignore|blank|avoid|interrupt|correct|overrule|dismiss|embarrass|contradict) me
    cut (me off|across me)
    (walk|walked) (away|off|out) (while|mid|when|before)
    call me (a|an|love|sweetheart|darling|girl|boy|princess|difficult|negative|slow|soft|bossy|selfish)
    (comment|joke|remark|crack|dig) (about|on|at) (my|me)
    (my|@their) (accent|weight|expense), point ~2 finger, in my face, inches from, (go|went) for me
    turn on me, (not|isnt) (my|@their) problem, (your|my) problem $
    (tough luck|too bad|so what|whatever $|get over it|suck it up|deal with it|man up|who do you think|
      how dare|do as youre told|none of your business)
    (get|got|turn) (funny|short|shirty|arsey|snappy|personal|huffy|mad|angry) (with|about|when|at|$)
    ask (him|her|them) [nicely|politely|twice] (to stop|not to)
    (keep|bite|bit|hold) my (cool|tongue|temper), (not|never) apologise, no apology
    (snapped|sniping|snipe|bickering|words were|at loggerheads|bad blood|eggshells|atmosphere)
    (hope|hopes) (i|my|you) ~3 (die|get|lose|rot|choke)
    (isnt|not) paying me to, tell me to prove
    (stare|staring|look|looking) (me down|right at me|straight at me|me up and down)
    (go|went) nuclear
    @not (say|said) (hello|hi|good morning|morning|a word|two words)
    (snap|click) @their fingers
    tell me to (lump it|like it or|get on with it|sort it myself|do it myself|find another|look elsewhere)
    call me (precious|touchy|uptight|hormonal|emotional|aggressive|jealous|paranoid|bitter|kiddo|sweetie|hun)
    (know|knows) where i (park|live)
    (deliberate|deliberately|on purpose|to spite|to wind me up)
    (whistle|bark|snap|hiss|tut|spit) at me, lucky to (be here|have a job|be employed)`,
  /** Negative judgements of work. */
  faulted: `
    (sloppy|careless|lazy|amateur|amateurish|unprofessional|unacceptable|subpar|substandard|incompetent|
      disorganised|disorganized|abrasive|underwhelming|shoddy|naive|weak|thin|poor|garbage|rubbish|trash|crap|
      useless)
    (boring|bland|dull|messy|terrible|awful|embarrassing|disappointing|unreadable|generic|dated|unhelpful|
      robotic|lifeless|clunky|derivative|shallow|superficial|inadequate|unprepared|unconvincing|disgrace|lack|
      mediocre|inedible|worst|rambling)
    (@not good enough|not up to|half baked|a mess|a joke|below standard|all over the place)
    too (slow|quiet|blunt|long|soft|wordy|salty|harsh|basic|negative|aggressive)
    (ramble|waffle|mumble|drone|disengaged|disinterested|unfriendly|unapproachable|unreliable|unfocused|
      untidy|illegible|incoherent|inconsistent|inaccurate|incomplete|insufficient|unsatisfactory|unsafe|
      unusable|unclear|confusing|flat|stale|tired looking|childish|cheap|ugly|wonky|crooked|uneven|patchy|
      streaky|rough|rushed|scruffy|filthy|wooden|stiff|cold|slow|wordy|vague|basic|lazy|pathetic|shocking|
      appalling|atrocious|dreadful|horrible|hideous|disgusting|raw|soggy|overcooked|underseasoned|flawed|
      trivial|simplistic|uninspired|forgettable|nonsense|drivel|shambles|shambolic|liability|shit|shite|bad|
      worse|lowest|slowest)
    (miss the point|miss the mark|need work|need improvement|need to improve|room for improvement|fall short|
      let the side down|let the team down|not acceptable|not impressed|dogs dinner|waste of|bottom of the|
      below average|below target|below par|must do better|could do better|no eye contact|step it up|
      pull my socks|buck up)
    too (many|much|little|fast|loud|short|casual|formal|technical|busy|dense|direct|cautious|timid|strict|
      nice|high|low|dark|safe|literal|chatty|thick|thin)
    @not ~2 (enough|professional|strategic|a team player|leadership material|what ~1 asked|what ~1 wanted|
      up to scratch|up to standard|publishable|usable|fit for)
    (look|read|sound|taste) like (a|an|it|something|id|i)
    (unsound|misguided|unoriginal|overstated|unsupported|pedestrian|laughable|hopeless|amateur hour|clip art|
      first draft|first year|work experience|a toddler|a child could)
    (seen|had|read|tasted|heard) (better|neater|cleaner|straighter)
    (look|read|sound|taste) like, (down to|because of|thanks to) me $, (worst|messiest|sloppiest|weakest)
    what not to do, how not to
    (chimp|monkey|child|blind man|anyone|trainee) (would|wouldve|could) [have] (noticed|spotted|seen|done|
      caught)
    all the (charm|grace|appeal|personality|warmth|subtlety|elegance) of
    (=slipping|gone downhill|not what it was|complacent|coasting)
    could have done better
    like a (dogs|childs|toddlers|bomb|car crash|ransom note)`,
  /** Actions that can be done wrongly. */
  action: `
    (send|give|use|order|put|enter|book|load|ship|deliver|attach|email|cut|pick|print|charge|quote|pay|type|
      key|delete|merge|push|deploy|run|hang|grab|call|write|mark|label|upload|install|drill|pour|serve|ring|
      rang|take|bring|read|copy|paste|post|file|sign|tell|set|pack|bill|invoice|pull|wire|paint|make|drive|
      drop|chart|log|scan|submit|share|teach|approve|fit|measure|add|apply|get|program|mix|spray|dispense|
      refund|text|publish|go to)`,
  finished: `
    (finished|completed|submitted|delivered|fixed|cleared|closed|wrapped|filed|published|cracked|sorted|
      drafted|sent off|handed in|handed over|knocked out|got through|powered through|turned in|signed off|
      caught up on)`,
  upset: `
    (ugh|argh|fml|ffs|wtf|again|insane|ridiculous|unbelievable|seriously|fuming|furious|annoyed|annoying|
      frustrated|frustrating|stressed|stressful|stress|gutted|cried|tears|shaking|hate|fed up|sick of|help $|
      😩|😤|😡|🙄|🙃|😬|😭)`,
  glad: `
    (proud|chuffed|buzzing|thrilled|relief|relieved|satisfying|yay|woohoo|happy|glad|touched|beaming|love|
      feel good|feel great|made my day|made my week|🥹|😊|🥳|🎉)
    (finally|yess|phew|woo|boom|hooray|hurrah|delighted|pleased|stoked|elated|grinning|smiling|floating|
      glowing|celebrate|celebrating|satisfied|satisfaction|🙌|💪|🚀|✅|😁|😄|🥰|☺|❤)
    (over the moon|on cloud nine|happy dance|good day|great day|best day|ill take it|get in $|nearly cried|
      teared up|welled up|on the fridge|framing it)`,
  able: `
    (good|smart|clever|talented|fast|quick|experienced|qualified|strong|capable|skilled|senior|technical|
      tough|competent|creative|bright)`,
  occupation: `
    (nurse|midwife|midwives|doctor|carer|aide|hca|cna|porter|paramedic|pharmacist|dispenser|physio|
      radiographer|hygienist|vet|groomer|teacher|lecturer|tutor|librarian|postdoc|researcher)
    (cook|chef|server|waiter|waitress|bartender|barista|baker|host|hostess|dishwasher|cashier|clerk|teller|
      receptionist|secretary|housekeeper|cleaner|caretaker|janitor|stylist|barber|guard|officer|attendant)
    (dev|developer|engineer|tester|designer|analyst|copywriter|writer|reporter|translator|accountant|
      associate|paralegal|recruiter|rep|agent|planner|coordinator|assistant|trainer|caseworker|worker|
      volunteer)
    (driver|courier|rider|picker|packer|loader|operator|machinist|welder|fitter|mechanic|tech|technician|
      sparky|electrician|plumber|joiner|chippy|carpenter|plasterer|brickie|roofer|painter|labourer|scaffolder)
    (florist|lifeguard|gardener|farmer|photographer|seamstress|tailor|butcher|interpreter|archivist|curator|
      usher|steward|pilot|conductor|postie|firefighter|constable|solicitor|surveyor|architect|adviser|advisor|
      underwriter|broker|trader|therapist|counsellor|instructor|coach|nanny|optician|orderly|valet|concierge|
      sommelier|runner|rigger|miner|deckhand|salesman|saleswoman|admin)`,
  person: `
    (@boss|@peer|@client|@name|@occupation)
    (he|she|mentor|senior|student|pupil|family|someone|everyone|lad|lady|inspector|auditor|judge|author|
      reader|donor|stakeholder|=hr|union|kid|girl|boy)`,
  anxious: `
    (panic|panicking|panicked|panicky|freaking|sweating|sweats|sweaty|stress|stressful|anxious|anxiety|
      nervous|worried|worrying|worry|scared|terrified|frightened|dread|uneasy|queasy|nauseous|nervy|jittery|
      yikes|eek|gulp|screwed|doomed|fucked|bricking|praying|pray|😬|😰|😱|😨|😭|😩|🫠|🥲)
    feel ~2 sick, (my|the) (stomach|chest|gut), stomach (in|drop|churn|knot|turn)
    heart (in my|pounding|racing|sank|going), on edge, (lie|lay) awake, @cant (sleep|breathe)
    (oh god|oh no|send help|help me $|wish me luck|kill me|god help)
    (hands|hand) (shaking|trembling), (no pressure $|cold sweat|losing sleep|knot in my)
    (stomach ache|shaky|clammy|palpitations|hyperventilating|flapping|frazzled|^ help $)
    (chew|bite|bit|bitten) ~2 (pen|nails|lip), (maths|math) @not (mathsing|mathing|work|add up)
    (jaw|teeth) (clenched|grinding), (waking|wake) up at #, bad feeling
    heart [still] (going|thumping|hammering)`,
  hurt: `
    (ouch|stung|sting|hurt|harsh|brutal|humiliating|humiliated|replaying|cried|crushed|deflated|gutted|
      mortified|smarting|bruised|oof|wince)
    in front of (everyone|the whole|the team|the class|customers|the client|the others)
    face (burn|went red|on fire), (fair|true) [$] but, hard to hear, take it personally`,
  pastVerb: `
    (*ed|sent|gave|put|cut|took|left|made|ran|wrote|told|set|paid|sold|bought|brought|built|drove|hung|rang|
      read|threw|went|got|did|came|sat|stood|spent|lent|found|saw|said|held|kept|taught|drew|led|won|fed|laid|
      shut|hit|let|dug|spoke|caught)`,
  conflict: '(@hostile|@harsh|@slight|@quarrel)',
  /** Signs that nothing is wrong. */
  calm: `
    (all fine|all good|was fine|went fine|no drama|no problem|no bother|no issues|no complaints|no rush|
      no hurry|no stress|as planned|as usual $|as rostered|as scheduled|nothing special|nothing much|
      nothing to report|nothing to do with us|not bothered|dont mind|didnt mind|suits me|for once|
      for a change)
    (uneventful|peaceful|relaxed|relaxing|manageable|comfortable|comfortably|pleasant|leisurely|bliss|
      blissful|chill|chilled|ordinary|routine|steady)
    (quiet|easy|nice|calm|normal|slow) (one|day|shift|night|morning|afternoon|week|pace)
    (nobody minded|no hard feelings|was nice about it|which is fine|steady enough|laughed about it|
      no big deal|no harm)`,
  /** Signs that an unnamed person is a client. */
  transaction: `
    (refund|receipt|=bill|=charge|charged|charges|price|prices|quote|invoice|deposit|discount|voucher|coupon|
      warranty|=fee|=fare|=paid|paying|booking|appointment|reservation|=order|parcel|prescription|haircut|
      latte|meal|steak|waiting room|counter|checkout|the =till|reception|queue|salon|shop|store|drive through|
      his dog|her dog|her cat|his cat|her hair|her nails|his money|her money|their money)
    (a fine|fines|overdue fine|parking ticket|asking price)`,
};

export const GRAMMAR: Grammar = {
  negations: `
    (@not|cant|cannot|couldnt|@nobody|nothing|without|hardly|barely) ~4
    (no|zero|less|fewer|neither|nor|rarely) ~3, no longer ~4
    (hope|hopefully|wish|imagine|pretend|dreamt|dreamed) ~7
    (if|unless|whether) ~5
    (would|will|ill|gonna|should|must|wanna|gotta|might|lets) ~3
    (want|need|plan|=going|aim|try|intend|about|supposed|meant|like|love|yet|promise|hope|=expect|=expecting|
      forward|ready|fail|refuse) to ~3
    (=thought|expect|worried|afraid|feared|sure|assumed) (id|i would|wed|hed|shed|theyd|it would|
      i was going to) ~5
    (expected|expecting|braced for) (a|an|the|it|to be|to get|chaos|worse|trouble) ~4
    (nearly|almost) ~1
    (avoid|dodge|rather than|lack of|free of|free from) ~3
    (goal|plan|todo|to do) [for] [@soon|next week] $ ~6
    @outsider (be|get|have|feel|keep|lose|work|say|just|finally|might|start) ~7
    (article|podcast|book|documentary|news|video|post|story) (about|on) ~5
    (his|her) (firm|company|boss|job|manager|employer) ~8
    (news|article|paper|radio|headline) say ~9, read (that|about) ~8, ^ [my|our] @outsider *ing ~7
    @outsider ~4 (=says|=said|telling me|told me about|venting|vented|moaning|complaining) ...
    (another|the other|a different|next doors|a rival) (branch|store|company|firm|school|hospital|site|depot|
      office) ~7
    (wifes|husbands|sisters|brothers|friends|partners|mums|moms|dads|sons|daughters|girlfriends|boyfriends|
      flatmates|roommates|neighbours|cousins) (boss|manager|company|firm|job|work|office|team|colleague|
      been) ~9
    (episode|show|film|novel|thread|poster|leaflet|quiz|joke|meme) (about|on|where) ~7
    (telling|told|tell) me [all] about @their ...
    (piece|story|essay|report|policy|survey|lesson|lecture|a talk|slides|module|course|training|guidance|
      display|assembly) (on|about) ~3
    (book|film|song|play|show|podcast|beer|cocktail|game|band) (called|titled|named|be about) ~7
    (ask|asked|question|form) about ~1
    (willing|opportunity|chance|option|able) to (work|give|do) ~4
    (character|hero|heroine|protagonist|narrator) ~8`,
  terminators: `
    (but|and|because|though|although|then|until|when|while|since|after|except|which|im|just)
    so (i|we), # k
    @cant (stop|believe|help|shake|remember|deal with|handle|take|cope with|face|stand)
    (never|not) (been|felt) (so|this|more), not (only|to mention|gonna lie)
    no (wonder|joke|surprise|idea|matter|doubt|lunch|break|sleep|warning|notice|reason)
    nothing but, (as|even) if, (didnt|never|wasnt) expect, without (being asked|asking|warning), no way
    not (bad|half bad), never (again|mind), without (a word|complaint|me asking|fuss)
    (tell you|tell me|say|know|sure|wonder|ask|asked|idea) (if|whether)
    @not even cover, @not stop, so [that] i (wouldnt|didnt|wasnt)
    (patients|clients|customers|residents|pupils|brides) (wife|husband|brother|boyfriend|girlfriend|niece|
      nephew)
    (barely|hardly) (keep|cope|stand|standing|awake)
    (@nobody|they|he|she) will (say|tell|confirm|look|own|decide|explain|sign)
    keep trying to, (need|want) to be ccd
    @not have the (brain|brains|hands|head|eye|stomach|talent|knack|temperament|personality|patience|skills|
      mind|ability|instinct)
    going to (miss|be late|lose my|be cut|be axed|burn out)
    (wont|not) pass
    (lesson|course|training|report|slides) on (a sunday|a saturday|my day off|sunday|saturday|the beach|
      holiday|time)
    going to (get|be) (fired|sacked|let go|laid off|made redundant)
    (he|she|they|@client|@boss|@peer) tried to, # kg`,
  stopPhrases: `
    (tech|it|customer|child|life|technical) support
    support (ticket|queue|bracket|worker|staff|role|agent|desk)
    (machine|deep|e) learning
    learning (support|disability|difficulty|objective|platform)
    fire (drill|alarm|up|off), thank (god|goodness|heavens|fuck|christ)
    (overtime|ot|micromanagement|layoffs|politics) be (rare|optional|minimal|nonexistent|unheard of|
      discouraged)
    (overtime|ot) [be] [generally|always] (permitted|available|allowed|offered)
    (overtime|ot) (opportunities|rate|rates|form|policy)
    (overtime|ot) (list|sheet|budget)`,
};
