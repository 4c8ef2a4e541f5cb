import type { Story } from './story';

/** A product designer at a travel company, in the months before a new checkout goes live. */
export const DESIGNER: Story = {
  weekday: 1,
  onThatWeekday: [
    [
      {
        at: '17:50',
        mood: 2,
        choice: 'many-meetings',
        note: 'Six meetings back to back. Opened my design file for the first time at half past four.',
      },
    ],
    [
      {
        at: '13:05',
        mood: 3,
        choice: 'many-meetings',
        note: 'Lunch at my desk, camera off, in the third call of the day.',
      },
      {
        at: '20:15',
        mood: 2,
        eventType: 'other',
        title: 'An hour to decide nothing',
        moment:
          'Too many meetings already, and then eleven of us spent an hour on the wording of one button. Marcus asked if anyone objected to meeting again next week. I did, and I nodded along with everyone else.',
        values: ['autonomy', 'courage'],
        valueNote: 'My best hours go to whoever books them first.',
        takeaway: 'Next time an invite has no agenda, I will ask what we need to decide before I accept.',
        topic: 'boundaries',
      },
    ],
    [
      {
        at: '18:10',
        mood: 2,
        choice: 'many-meetings',
        note: 'Planning, then a sync about the planning. Could have been three lines in chat.',
      },
    ],
    [{ at: '17:35', mood: 3, choice: 'many-meetings', note: 'Calendar solid from ten to four.' }],
    [{ at: '18:00', mood: 3, choice: 'many-meetings' }],
    [
      {
        at: '17:45',
        mood: 2,
        choice: 'plans-changed',
        note: 'Guest checkout is out of scope again. It was top priority last week.',
      },
    ],
    [
      {
        at: '18:20',
        mood: 3,
        choice: 'many-meetings',
        note: 'Roadmap review ran ninety minutes. I spoke once.',
      },
    ],
    [],
    [
      {
        at: '17:30',
        mood: 4,
        choice: 'felt-heard',
        note: 'Showed the research clips in planning and the room went quiet. They got it.',
      },
    ],
    [
      {
        at: '18:05',
        mood: 3,
        choice: 'many-meetings',
        note: 'Kick-off, pre-kick-off and a debrief of the kick-off.',
      },
    ],
    [{ at: '17:55', mood: 3, choice: 'nothing-special' }],
    [
      {
        at: '18:30',
        mood: 4,
        choice: 'steady-pace',
        note: 'Mapped the whole booking flow on the wall. Forty-one sticky notes.',
      },
    ],
  ],
  otherWorkdays: [
    [
      {
        at: '12:40',
        mood: 4,
        choice: 'got-done',
        note: 'Handed over the payment screens. Every error state, even the odd ones.',
      },
      {
        at: '17:45',
        mood: 4,
        choice: 'left-on-time',
        note: 'Shut the laptop at half five and walked home by the canal.',
      },
    ],
    [
      {
        at: '21:10',
        mood: 2,
        eventType: 'deadline',
        title: 'The date moved again',
        moment:
          'At stand-up Marcus asked if we could bring the deadline forward a week. I knew we could not and heard myself say yes. I stayed late redrawing the saved cards screen and cancelled dinner with Jo.',
        values: ['honesty', 'balance'],
        valueNote: 'I would rather be trusted than liked.',
        takeaway:
          'Next time I am asked for an earlier date, I will ask what can be dropped before I say yes.',
        topic: 'boundaries',
      },
    ],
    [
      {
        at: '18:05',
        mood: 4,
        choice: 'someone-helped',
        note: 'Priya sat with me for an hour and we untangled the refund flow together.',
      },
    ],
    [],
    [
      {
        at: '20:40',
        mood: 2,
        choice: 'tight-deadline',
        note: 'Prototype due first thing. Stayed late until the cleaners came round.',
      },
    ],
    [
      {
        at: '17:20',
        mood: 5,
        choice: 'solved-problem',
        note: 'Five out of five people got through the new checkout on their own.',
      },
    ],
    [{ at: '17:55', mood: 3, choice: 'waiting', note: 'Still no word from legal on the cancellation copy.' }],
    [
      {
        at: '21:25',
        mood: 1,
        choice: 'stayed-late',
        note: 'Missed the deadline for the mobile screens even after all that. Cereal for dinner.',
      },
    ],
    [
      {
        at: '19:30',
        mood: 4,
        eventType: 'helped',
        title: 'Sam took the icons off my plate',
        moment:
          'Sam asked how I was and I gave the real answer for once. He looked at my list and said, "The icons are mine now." It took him ten seconds to offer what I had spent a week not asking for.',
        values: ['trust', 'belonging'],
        takeaway: 'Next time my list stops fitting on one page, I will show it to someone that same day.',
        tried: 'Showed it to Priya. She crossed off two things nobody needed.',
      },
    ],
    [
      {
        at: '17:40',
        mood: 4,
        choice: 'got-done',
        note: 'Two quiet hours in the morning and the address form is finished.',
      },
    ],
    [
      {
        at: '20:55',
        mood: 2,
        choice: 'racing-clock',
        note: 'Board demo tomorrow. Stayed late making the prototype look real.',
      },
    ],
    [
      {
        at: '18:15',
        mood: 5,
        choice: 'thanked',
        note: 'Elena from customer care said the new receipt is the first one she can explain on the phone.',
      },
    ],
    [
      {
        at: '17:30',
        mood: 4,
        choice: 'felt-heard',
        note: 'Good one-to-one with Dana. She mostly asked questions.',
      },
    ],
    [
      {
        at: '21:40',
        mood: 2,
        eventType: 'deadline',
        title: 'Sent work I had not checked',
        moment:
          'The deadline for the spec was tonight. I stayed late, reached the accessibility notes at nine and copied them from the old flow without reading them. Tom replied "looks thorough" and I felt worse.',
        values: ['quality', 'honesty', 'balance'],
        valueNote: 'Those notes are the part I tell everyone else not to skip.',
        takeaway: 'Next time a section is not ready, I will mark it as a draft and give a day for it.',
      },
    ],
    [{ at: '17:25', mood: 3 }],
    [
      {
        at: '17:50',
        mood: 4,
        choice: 'solved-problem',
        note: 'The date picker finally works with one thumb.',
      },
    ],
    [],
    [
      {
        at: '18:25',
        mood: 3,
        choice: 'interrupted',
        note: 'Eleven "quick questions" before lunch. I counted.',
      },
    ],
    [
      {
        at: '19:05',
        mood: 5,
        eventType: 'win',
        title: 'One page everyone signed',
        moment:
          'I wrote the scope on a single page, with a list of what we are leaving out, and read it aloud to Marcus and Tom. They changed two lines and both put their names to it. The whole thing took twenty minutes.',
        values: ['clarity', 'courage'],
        valueNote: 'I had assumed it was somebody else’s page to write.',
        takeaway: 'Next time a project starts, I will write the one page in the first week.',
      },
    ],
    [
      {
        at: '18:00',
        mood: 2,
        choice: 'unclear-ask',
        note: '"Make it feel more premium." That is the entire brief.',
      },
    ],
    [
      {
        at: '17:35',
        mood: 4,
        choice: 'learned',
        note: 'Tried our booking form with a screen reader. Humbling.',
      },
    ],
    [
      {
        at: '18:40',
        mood: 2,
        choice: 'plans-changed',
        note: 'One-page checkout is now three pages. Last week it was the other way round.',
      },
    ],
    [],
    [
      {
        at: '20:05',
        mood: 2,
        eventType: 'other',
        title: 'Two briefs for one screen',
        moment:
          'Marcus wants fewer fields and finance wants three more. The requirements keep changing depending on who I spoke to last. I drew both versions and showed each of them the one they would like.',
        values: ['clarity', 'honesty'],
        takeaway:
          'Next time two people want opposite things, I will put them in one thread and ask who decides.',
        tried: 'Awkward for five minutes, settled by lunch.',
      },
    ],
    [
      {
        at: '17:15',
        mood: 4,
        choice: 'left-on-time',
        note: 'Made it to the pool for the first time in a month.',
      },
    ],
    [
      {
        at: '18:10',
        mood: 3,
        choice: 'unclear-ask',
        note: 'Asked three people who owns the confirmation email. Three different answers.',
      },
    ],
    [
      {
        at: '19:50',
        mood: 2,
        choice: 'tight-deadline',
        note: 'Research summary due at noon. Sent it at 11:58.',
      },
    ],
    [
      {
        at: '19:20',
        eventType: 'colleague',
        title: 'I talked over Tom',
        moment:
          'Tom began to explain why the animation would be slow on older phones and I cut in with my answer. He said, "That is not what I was going to say," and went silent for the rest of the review.',
        values: ['respect', 'growth'],
        valueNote: 'I was preparing my defence while he was still speaking.',
        takeaway: 'Next time an engineer raises a worry, I will say it back before I answer.',
        topic: 'listening',
      },
    ],
    [{ at: '17:45', mood: 4, choice: 'got-done', note: 'First clickable version of the whole flow.' }],
    [],
    [
      {
        at: '18:20',
        mood: 2,
        choice: 'plans-changed',
        note: 'A week on gift cards, and gift cards are now next year.',
      },
    ],
    [
      {
        at: '17:40',
        mood: 3,
        choice: 'nothing-special',
        note: 'Tidied the component library. Rain all day.',
      },
    ],
    [{ at: '18:00', mood: 4, choice: 'someone-helped', note: 'Priya lent me her interview script.' }],
    [{ at: '17:30', mood: 3, choice: 'steady-pace' }],
    [],
    [
      {
        at: '20:20',
        mood: 2,
        eventType: 'criticism',
        title: '"This looks unfinished"',
        moment:
          'I showed grey wireframes to the sales director without saying what they were. He said, in front of eight people, that he had expected more after three weeks. I went red and clicked through the rest too fast.',
        values: ['respect', 'quality'],
        takeaway: 'Next time I show early work, I will open with what it is and what I need from the room.',
      },
    ],
    [
      {
        at: '18:35',
        mood: 2,
        choice: 'doubted-myself',
        note: 'Everyone else seems to know how to run a project this size.',
      },
    ],
    [
      {
        at: '17:50',
        mood: 4,
        choice: 'learned',
        note: 'Listened in on customer calls. Nobody can find the luggage allowance.',
      },
    ],
    [
      {
        at: '18:05',
        mood: 3,
        choice: 'unclear-ask',
        note: 'Is the goal fewer drop-offs or bigger baskets? Depends who is asked.',
      },
    ],
    [],
    [{ at: '17:20', mood: 5, choice: 'thanked', note: 'Dana read my research note out at the all-hands.' }],
    [
      {
        at: '19:45',
        mood: 3,
        eventType: 'mistake',
        title: 'Wrong link to twelve participants',
        moment:
          'I sent last year’s prototype to everyone booked for testing and only noticed when the first person asked about a logo we no longer use. I wrote to all twelve within the hour. Ten rebooked.',
        values: ['reliability'],
        valueNote: 'Owning up quickly cost far less than I feared.',
        takeaway: 'Next time I send a link outside the company, I will open it in a private window first.',
      },
    ],
    [{ at: '17:55', mood: 4, choice: 'got-done', note: 'Twelve interviews booked.' }],
    [{ at: '18:45', mood: 2, choice: 'drained', note: 'Ran a workshop for twenty. No words left.' }],
    [],
    [{ at: '17:35', mood: 4 }],
    [{ at: '18:10', mood: 3, choice: 'waiting', note: 'Day three without access to the analytics.' }],
    [{ at: '17:25', mood: 4, choice: 'steady-pace', note: 'Sketched on paper all afternoon.' }],
    [{ at: '18:15', mood: 3, choice: 'nothing-special' }],
    [
      {
        at: '19:00',
        mood: 5,
        note: 'Dana asked me to lead the new checkout. Starting this journal so I remember how it went.',
      },
    ],
  ],
  lastSaturday: [{ at: '10:20', mood: 4, note: 'Market, then a long run. The laptop stayed in its bag.' }],
  lastSunday: [{ at: '19:40', mood: 3, note: 'Wrote the three things that matter this week on a card.' }],
  topics: [
    { catalogueId: 'boundaries', tag: 'after-hours', daysAgo: 18, ticked: [15, 8] },
    { catalogueId: 'candid-feedback', daysAgo: 9, ticked: [6] },
    { catalogueId: 'listening', daysAgo: 54, ticked: [50, 46, 41, 35, 27] },
  ],
  assessments: [
    { daysAgo: 75, answers: [2, 3, 2, 3, 2, 3, 3, 2, 3, 4, 4, 3, 3, 3, 3] },
    { daysAgo: 12, answers: [4, 4, 3, 2, 2, 3, 4, 3, 4, 4, 4, 4, 3, 3, 3] },
  ],
  milestones: [
    {
      daysAgo: 33,
      category: 'project',
      title: 'Checkout scope agreed',
      note: 'The first project I have led from research to hand-over.',
    },
    { daysAgo: 160, category: 'certificate', title: 'Web accessibility certificate', note: null },
    {
      daysAgo: 410,
      category: 'promotion',
      title: 'Senior product designer',
      note: 'After the search redesign, which cut abandoned searches by a fifth.',
    },
    {
      daysAgo: 700,
      category: 'other',
      title: 'First conference talk',
      note: 'Twenty minutes on error messages, to about ninety people.',
    },
    { daysAgo: 1130, category: 'new-job', title: 'Joined Larkway Travel', note: null },
    { daysAgo: 2240, category: 'new-job', title: 'Junior designer at a two-room agency', note: null },
  ],
  skills: [
    { name: 'Interaction design', level: 5 },
    { name: 'User research', level: 4 },
    { name: 'Accessibility', level: 3 },
    { name: 'Running workshops', level: 3 },
    { name: 'Negotiating scope', level: 2 },
  ],
};
