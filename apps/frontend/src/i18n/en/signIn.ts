export const signIn = {
  title: 'See the tides\nin your work',
  promise: 'A private journal for your working life, in two minutes a day.',
  email: 'Your e-mail',
  emailExample: 'you@example.com',
  send: 'Send me a code',
  submit: 'Sign in',
  code: {
    title: 'Check your inbox',
    sent: 'We sent a {{length}}-digit code to',
    label: 'Code',
    hint: 'It works for {{minutes}} minutes. If you don’t see it, look in your spam folder.',
    resendIn: 'You can ask for a new one in {{seconds}} s',
    resend: 'Send a new code',
    resent: 'New code sent',
  },
};
