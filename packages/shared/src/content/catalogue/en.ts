import type { Catalogue } from './topics';

export const ENGLISH: Catalogue = {
  listening: {
    name: 'Listening',
    aim: 'Hear people out before you answer',
    steps: [
      'Before you answer, say back what you heard in one sentence',
      'Count to three after someone stops speaking',
      'Keep your phone and screen out of sight for one whole conversation',
      'When someone is upset, ask “What matters most to you here?” before you explain',
      'At the end of the day, write down one thing you learned by listening',
    ],
  },
  'candid-feedback': {
    name: 'Candid feedback',
    aim: 'Say the hard thing early, and kindly',
    steps: [
      'Write down one thing you have put off saying, and to whom',
      'Describe what you saw and its effect in two sentences, with no “always” or “never”',
      'Ask for ten minutes in private, say it, then ask how it looked from their side',
      'A week later, tell them one thing that has gone better',
    ],
  },
  boundaries: {
    name: 'Keeping work boundaries',
    aim: 'Give the workday a clear end',
    steps: [
      'Choose your finishing time in the morning and tell one colleague',
      'Turn off work notifications for one whole evening',
      'Say “Let me check and come back to you” before you take on anything extra',
      'Answer one late request with the time you will do it tomorrow',
      'Write down tomorrow’s first task, then leave on time',
    ],
  },
  priorities: {
    name: 'Choosing what comes first',
    aim: 'Promise what fits, and warn early',
    steps: [
      'Before you open any messages, write down the one thing that must be done today',
      'List all you have promised, with a date and a guess in hours for each',
      'Answer one new request with “What should it replace?”',
      'Warn of one date at risk, and offer a smaller version or a later day',
      'Drop, postpone or hand over one task, and tell whoever is waiting for it',
    ],
  },
  focus: {
    name: 'Protecting your focus',
    aim: 'Win back time from meetings and messages',
    steps: [
      'For one morning, note each interruption and where it came from',
      'Block 30 minutes for one task, with no chat open',
      'When you are interrupted, name a time to talk and finish what is in your hands',
      'Before you accept a meeting, ask what it has to decide',
      'Offer a three-line written update in place of one meeting',
    ],
  },
  'clear-briefs': {
    name: 'Getting a clear brief',
    aim: 'Know what is wanted before you begin',
    steps: [
      'When you are given a task, ask what finished looks like and by when',
      'Ask who has the last word on it',
      'After a spoken brief, send three lines on what you understood',
      'Show a rough version when you are a fifth of the way in',
      'When two instructions clash, put both in one message and ask which comes first',
    ],
  },
  'asking-for-help': {
    name: 'Asking for help',
    aim: 'Bring people in before you are stuck for long',
    steps: [
      'Write down three people you can turn to, and what each is good at',
      'After 30 minutes stuck, ask someone and say what you have tried',
      'Follow up one thing you are waiting for, with what you need and by when',
      'Tell someone who helped you what came of it',
      'Offer a colleague 15 minutes on something you know well',
    ],
  },
  'managing-up': {
    name: 'Working with your manager',
    aim: 'Fewer surprises, in both directions',
    steps: [
      'Write down your last disagreement as facts, with no guesses at motives',
      'Ask your manager what worries them most this month',
      'Send a three-line update before you are asked: done, next, stuck',
      'Bring one problem with two options and the one you would choose',
      'Ask for one specific change, starting with “I work best when…”',
    ],
  },
  'visible-work': {
    name: 'Making your work visible',
    aim: 'Let people know what you did and why it mattered',
    steps: [
      'Before you leave, write down one thing you finished and whom it helped',
      'Put a number or a before and after on one result',
      'Speak once in the first ten minutes of a meeting',
      'Share one result with the team, naming your part and who helped',
      'Tell your manager one piece of work you would like to be considered for',
    ],
  },
  setbacks: {
    name: 'Learning from setbacks',
    aim: 'Take what is useful from a mistake or a harsh word',
    steps: [
      'When you are criticised, breathe out once and ask for an example',
      'Sort one piece of criticism into what is fair and what is not',
      'Own one slip in two sentences: what happened, and what you are doing about it',
      'Add one check to your routine that would have caught it',
      'Write what you would say to a friend who had done the same',
    ],
  },
  confidence: {
    name: 'Trusting your strengths',
    aim: 'Judge yourself by the evidence',
    steps: [
      'List three things you can do now that you could not a year ago',
      'Save one message of thanks or praise where you will see it again',
      'When a doubt comes, write one fact for it and one against it',
      'Ask a colleague you trust what they rely on you for',
      'Make one small decision that is yours without asking for a second opinion',
    ],
  },
  recovery: {
    name: 'Getting your energy back',
    aim: 'Rest before you run empty',
    steps: [
      'Eat lunch away from your work, for a full 20 minutes',
      'After a hard task, walk for five minutes without your phone',
      'Note the hour when you flag, and move one light task there',
      'Keep the way home free of work calls and messages',
      'Tell one person at work how tired you are, and one thing that would help',
    ],
  },
  'next-move': {
    name: 'Preparing your next move',
    aim: 'Build skills and contacts that go with you',
    steps: [
      'Read one advert for a job you would like, and mark a skill you lack',
      'Spend 20 minutes on that skill, using a real task',
      'Ask someone who is good at it to show you how they work',
      'Add one recent result to your CV',
      'Write to one former colleague to ask how their work is going',
    ],
  },
};
