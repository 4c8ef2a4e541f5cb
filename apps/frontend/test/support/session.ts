/** The argument of `session.begin` for an account of the test server. */
export function buildSession({ token, user, email }) {
  return { token, userId: user.id, email };
}
