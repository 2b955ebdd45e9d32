import { toKeyword } from './cells';

export type PersonRole = 'student' | 'staff' | 'guardian';

/** The role values of OneRoster 1.0 to 1.2 and School Data Sync, and their everyday synonyms. */
const ROLE_KEYWORDS: Record<PersonRole, string> = {
  student: 'student students pupil learner',
  guardian: 'guardian parent parentguardian relative contact mother father',
  staff: `adjunct admin administrator advisor affiliate aide assistant chair coach counselor
    districtadministrator faculty instructor itadmin lecturer nurse occupationaltherapist
    officestaff paraprofessional physicaltherapist principal proctor professor researcher
    siteadministrator specialservices speechtherapist staff substitute systemadministrator
    teacher teacherassistant visiontherapist`,
};

const ROLES_BY_KEYWORD = new Map(
  Object.entries(ROLE_KEYWORDS).flatMap(([role, keywords]) =>
    keywords.split(/\s+/).map((keyword) => [keyword, role as PersonRole]),
  ),
);

const INACTIVE_PATTERN =
  /^(tobedeleted|deleted|inactive|notactive|disabled|withdrawn|withdrew|graduated?|transferred(out)?|unenrolled|notenrolled|dropped|exited|left|terminated|resigned|retired|false|no|n|i)$/;

export function parseRole(cell: string): PersonRole | undefined {
  return ROLES_BY_KEYWORD.get(toKeyword(cell));
}

const STUDENT_TITLE_PATTERN = /\b(student|pupil|learner)s?\b/i;
const GUARDIAN_TITLE_PATTERN =
  /\b((grand|step)?(parent|mother|father)|guardian|carer|caregiver|relative|emergency contact)s?\b/i;
/** Marks a job that serves students or families, such as Dean of Students or Parent Liaison. */
const JOB_TITLE_PATTERN =
  /\b(administrator|advis[eo]r|advocate|affairs|clerk|coach|coordinator|counsell?or|dean|director|educator|head|liaison|manager|nurse|nutrition|officer|personnel|principal|records|secretary|security|services?|specialist|supervisor|support|(?<!parent[ -])teacher)\b/i;

/** Like parseRole, but also reads a free-text title such as Student Aide or Legal Guardian. */
export function parseRoleTitle(title: string): PersonRole | undefined {
  const text = title.replaceAll('_', ' ');
  if (JOB_TITLE_PATTERN.test(text)) return parseRole(title);
  if (GUARDIAN_TITLE_PATTERN.test(text)) return 'guardian';
  return STUDENT_TITLE_PATTERN.test(text) ? 'student' : parseRole(title);
}

export function isInactive(status: string): boolean {
  return status !== '' && INACTIVE_PATTERN.test(toKeyword(status));
}

export function isPrimary(cell: string): boolean {
  return ['true', 'primary', 'yes', '1'].includes(toKeyword(cell));
}
