import type { z } from 'zod';

/** What can be wrong with one field. The app shows these in English and translates them by name. */
export const PROBLEMS = {
  required: 'Fill this in',
  invalid: 'This is not valid',
  tooLong: 'Use at most {{limit}} characters',
  tooShort: 'Use at least {{limit}} characters',
  tooMany: 'Choose at most {{limit}}',
  tooFew: 'Choose at least {{limit}}',
  tooBig: 'Use {{limit}} or less',
  tooSmall: 'Use {{limit}} or more',
  tooManyMegabytes: 'It can be at most {{limit}} MB',
  notWholeNumber: 'Write a whole number',
  badCharacters: 'This holds a character that cannot be saved',
  noSuchDate: 'There is no such date',
  noSuchTime: 'Write a time such as 08:30',
  badEmail: 'Write an email address such as name@example.org',
  beforeStart: 'The end cannot be before the start',
  neverOccurs: 'None of the chosen days fall before the end date',
  rangeTooLong: 'A period can be at most {{limit}} days',
  tooFarAhead: 'You can plan at most {{limit}} years ahead',
  tooFarBack: 'The date can be at most {{limit}} days ago',
  tooManyCopies: 'That would make more than {{limit}} items. Choose fewer days or people',
  nothingToCopy: 'There is nothing to copy on that day',
  notInService: 'This person does not belong to the service',
  notStaff: 'Choose a staff member of the service',
  notCitizen: 'Choose a citizen of the service',
  ownTask: "A citizen's own task stays with that citizen",
  noSuchDepartment: 'This department no longer exists',
  duplicateName: 'That name is already in use',
  pastEndDate: 'Choose today or a later date',
  staffOnly: 'This is only for staff',
  deadlineAfterStart: 'Sign-up cannot close after the start',
  slotTooLong: 'A slot cannot be longer than the opening hours',
  slotInPast: 'That time has already begun or passed',
  noSuchSlot: 'No slot starts at that time. Choose one from the list',
  outsideOpeningHours: 'That time is outside the opening hours',
  bookingStarted: 'The booking has begun and can no longer be cancelled',
  emptyFile: 'The file is empty',
  unsupportedFile: 'This type of file cannot be used. Use a photo, an MP4 or MOV video, or a PDF',
  wrongFileKind: 'This type of file cannot be used here',
  damagedFile: 'The file is damaged and cannot be opened',
  tooManyMegapixels: 'The photo can be at most {{limit}} megapixels',
  noSuchFile: 'This file is not available. Add it again',
  wrongPassword: 'That is not your current password',
  samePassword: 'Choose a password that differs from the current one',
  existingAccount: 'You already have an account. Type its password, or reset it from Sign in',
  codeLength: 'The code has {{limit}} letters and digits',
  wrongCode: 'That code is not right. Check it against the email',
  usedCode: 'That code has already been used',
  revokedCode: 'That code has been revoked or replaced. Use the newest email, or ask for a new code',
  expiredCode: 'That code has expired. Ask for a new one',
  lockedCode: 'There have been too many tries. Ask for a new code',
  otherKindOfCode: 'That code is for something else. The email says where to type it',
  otherPersonsCode: 'That code was made for someone else',
  serviceAlreadyAdded: 'This device already has that service',
  alreadyMember: 'This person already belongs to the service',
  alreadyRelative: "This person is already that citizen's relative",
  passwordsDiffer: 'The two passwords are not the same',
} as const;
export type ProblemName = keyof typeof PROBLEMS;

/** A problem as it travels: its name, and after a colon the limit that it speaks of. */
export type Problem = ProblemName | `${ProblemName}:${number}`;
export type FieldProblems = Record<string, Problem>;

export function problem(name: ProblemName, limit?: number): Problem {
  return limit === undefined ? name : `${name}:${limit}`;
}

export function readProblem(text: string): { name: ProblemName; limit: string } {
  const [name = '', limit = ''] = text.split(':');
  return { name: name in PROBLEMS ? (name as ProblemName) : 'invalid', limit };
}

/** Give this to every parse, so that zod reports problems instead of its own sentences. */
export const nameProblem: z.core.$ZodErrorMap = (issue): Problem => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') {
    const name = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooBig';
    return problem(name, Number(issue.maximum));
  }
  if (issue.code === 'too_small') {
    const name = issue.origin === 'string' ? 'tooShort' : issue.origin === 'array' ? 'tooFew' : 'tooSmall';
    return problem(name, Number(issue.minimum));
  }
  if (issue.code === 'invalid_type' && ['int', 'number'].includes(issue.expected)) return 'notWholeNumber';
  if (issue.code === 'invalid_format' && issue.format === 'date') return 'noSuchDate';
  if (issue.code === 'invalid_format' && issue.format === 'time') return 'noSuchTime';
  if (issue.code === 'invalid_format' && issue.format === 'email') return 'badEmail';
  return 'invalid';
};

/** The first problem of each field, from a parse that was given `nameProblem`. */
export function fieldProblems(error: z.ZodError): FieldProblems {
  const fields: FieldProblems = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message as Problem;
  return fields;
}
