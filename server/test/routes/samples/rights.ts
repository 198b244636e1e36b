export const MEMBERS = ['student', 'pilot', 'instructor', 'staff'];
export const ANYONE = ['guest', ...MEMBERS];
export const LICENSED = ['pilot', 'instructor'];
export const STAFF = ['staff'];
export const CREW = ['instructor', 'staff'];
/** The member's own instructor, and staff. */
export const TEACHING = ['teacher', 'staff'];
export const NOBODY = [];

/** A request about one record, which `create(stage, member)` makes. */
export const onRecord =
  (create, bodyOf = () => undefined) =>
  async (stage, member) => ({
    params: { id: (await create(stage, member)).id },
    body: bodyOf(stage, member),
  });

/** A read that names its member in the query. */
export const aboutMember = (_stage, member) => ({
  query: { userId: member.id },
});
