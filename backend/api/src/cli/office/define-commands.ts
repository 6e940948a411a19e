import type { Command } from 'commander';
import { printable } from '../../common/printable';
import { DEFAULT_DATA_DIR } from '../../config/local-secrets';
import type { Role } from './office-client';

type Commands = typeof import('./commands');

function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

const SCHOOL = ['--school <code>', "the school's code"] as const;
const SCHOOLS = ['--school <code>', "a school's code (repeatable)", collect] as const;

/** Adds a command that calls the server. Its code is loaded only when it runs. */
function add(parent: Command, usage: string, description: string, name: keyof Commands): Command {
  return parent
    .command(usage)
    .description(description)
    .action(async function (this: Command) {
      const run = (await import('./commands'))[name] as (...given: unknown[]) => Promise<void>;
      await run(...this.args, this.optsWithGlobals()).catch((cause: NodeJS.ErrnoException) => {
        // The output was piped to a reader, such as `head`, that has stopped reading.
        if (cause.code === 'EPIPE') process.exit(1);
        throw new Error(cause.message.split('\n').map(printable).join('\n'), { cause });
      });
    });
}

function addSchoolCommands(office: Command): void {
  const school = office.command('school').description('add, change and list schools');
  add(school, 'add', 'add a school', 'addSchool')
    .requiredOption('--code <code>', 'a short code, such as RIVER')
    .requiredOption('--name <name>', "the school's name")
    .requiredOption('--city <city>', 'its city')
    .requiredOption('--timezone <zone>', 'its timezone, such as Europe/London');
  add(school, 'edit', "change a school's details", 'editSchool')
    .requiredOption('--code <code>', "the school's code")
    .option('--name <name>', 'a new name')
    .option('--city <city>', 'a new city')
    .option('--timezone <zone>', 'a new timezone')
    .option('--phone <number>', 'the office number that drivers can call, or "none"')
    .option('--longest-trip <minutes>', "the most that a bus's usual trip can be (default 120)")
    .option('--escalation <email>', 'mail when nobody acts (repeatable), or "none"', collect);
  add(school, 'list', 'list the schools', 'listSchools');
}

function addRecordCommands(office: Command): void {
  const out = ['--out <file>', 'write a file, which appears only once it is whole'] as const;
  add(office, 'import <file>', "make a CSV, TSV or XLSX file the school's roster", 'importRoster')
    .requiredOption(...SCHOOL)
    .option('--dry-run', 'only report what would change')
    .option('--accept', "take each question's suggestion, and ignore unread columns")
    .option('--answer <id=value>', 'answer a question, or change a remembered answer', collect)
    .option('--allow-removals', 'allow over a fifth of the children to be removed')
    .option('--allow-renames', 'say that ids with new names are the same children')
    .option('--capacity <seats>', 'the capacity of new buses that the file gives none for', Number)
    .option('--map <field=header>', 'read a field from this heading or column number', collect)
    .option('--fill-down <fields>', 'where an empty cell means the one above: bus, stop or none')
    .option('--encoding <name>', "a text file's encoding, such as windows-1252")
    .option('--sheet <name>', 'read only this sheet of a workbook (repeatable)', collect);
  add(office, 'roster', "print the roster as CSV, in the import's own columns", 'printRoster')
    .requiredOption(...SCHOOL)
    .option(...out);
  add(office, 'export', 'print the register as CSV: each child on each trip', 'exportRegister')
    .requiredOption(...SCHOOL)
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day')
    .option('--student <id>', 'only this child; then the dates may be left out')
    .option(...out);
  add(office, 'today', "who is unaccounted for, and the day's flags", 'printToday').requiredOption(
    ...SCHOOL,
  );
  add(office, 'alert-test', 'send a test by mail and webhook', 'testAlerts').requiredOption(
    ...SCHOOL,
  );
  add(office, 'codes', "save a printable page of every bus's Driver QR code", 'saveDriverCodes')
    .requiredOption(...SCHOOL)
    .requiredOption('--out <file>', 'the HTML file to write, which only you can read');
  add(office, 'feedback', 'read feedback from the app, newest first', 'readFeedback')
    .option('--school <code>', 'from this school only')
    .option('--limit <number>', 'how many to show (default: 100)');
}

function addPlanCommands(office: Command): void {
  const plan = office.command('plan').description('say what is known ahead about a child');
  add(plan, 'add', 'plan an absence, a collection, or another bus or stop', 'addPlan')
    .requiredOption(...SCHOOL)
    .requiredOption('--student <id>', "the child's student_id")
    .requiredOption('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day (default: the first, or with --days no end)')
    .option('--days <days>', 'only these weekdays, such as mon,tue')
    .option('--direction <way>', 'to_school or from_school')
    .option('--reason <reason>', 'absent, collected or staying')
    .option('--bus <number>', 'the bus that the child rides')
    .option('--stop <name>', "the stop (default: the child's own)")
    .option('--on-overlap <plan>', 'which plan stands where two overlap: new or old');
  add(plan, 'list', 'list the plans for today and later', 'listPlans')
    .requiredOption(...SCHOOL)
    .option('--student <id>', 'only this child');
  add(plan, 'remove <id>', 'end a plan', 'removePlan').requiredOption(...SCHOOL);
}

function addDeletionCommands(office: Command): void {
  const yes = ['--yes', 'delete; without it, only say what would be deleted'] as const;
  add(office, 'erase', 'delete everything that is stored of one child', 'erase')
    .requiredOption(...SCHOOL)
    .requiredOption('--student <id>', "the child's student_id")
    .option(...yes);
  add(office, 'mentions', 'find part of a name in notes, feedback and names of guests', 'mentions')
    .requiredOption(...SCHOOL)
    .requiredOption('--name <name>', "the child's name")
    .option('--clear <id>', 'take the name out of this mention (repeatable)', collect);
  add(office, 'purge', 'delete the trips before a date', 'purge')
    .requiredOption(...SCHOOL)
    .requiredOption('--before <date>', 'the first day to keep, as YYYY-MM-DD')
    .option(...yes);
}

function addSignInCommands(parent: Command, role: Role): void {
  parent.setOptionValue('role', role);
  add(parent, 'unlock <email>', 'lift the lock after failed sign-ins', 'unlock');
  add(parent, 'reset-two-factor <email>', 'turn two-factor off', 'resetTwoFactor');
}

function addTransporterCommands(office: Command): void {
  const transporter = office.command('transporter').description("manage transporters' accounts");
  const keepCodes = ['--keep-codes', 'do not replace the driver codes they have seen'] as const;
  const regenerate = ['--regenerate', 'replace the codes that were kept before'] as const;
  add(
    transporter,
    'invite <email>',
    'link to schools and print a sign-in QR code',
    'inviteTransporter',
  )
    .requiredOption(...SCHOOLS)
    .option('--png <file>', 'save the code as a picture');
  add(transporter, 'list', 'list the transporters', 'listTransporters').option(
    '--school <code>',
    'of this school only',
  );
  add(transporter, 'unlink <email>', 'take schools away', 'unlink')
    .requiredOption(...SCHOOLS)
    .option(...keepCodes)
    .option(...regenerate);
  addSignInCommands(transporter, 'transporters');
  add(transporter, 'disable <email>', 'end all access', 'disable')
    .option(...keepCodes)
    .option(...regenerate);
}

function addStaffCommands(office: Command): void {
  const staff = office.command('staff').description("manage who may use the office's page");
  add(staff, 'invite <email>', "print a link into the office's page", 'inviteStaff')
    .option(...SCHOOLS)
    .option('--all-schools', 'every school, and the right to add schools');
  add(staff, 'list', 'list the staff', 'listStaff').option(
    '--school <code>',
    'of this school only',
  );
  add(
    staff,
    'remove <email>',
    'take the office role away, or only for some schools',
    'removeStaff',
  ).option(...SCHOOLS);
  addSignInCommands(staff, 'staff');
}

export function defineOfficeCommands(program: Command): void {
  const office = program
    .command('office')
    .description('the transport office: calls the server at OFFICE_URL with OFFICE_KEY')
    .configureHelp({ showGlobalOptions: true })
    .option('--json', 'print JSON')
    .option('--data <dir>', "a local server's folder, for its address and key", DEFAULT_DATA_DIR);
  addSchoolCommands(office);
  addRecordCommands(office);
  addPlanCommands(office);
  addDeletionCommands(office);
  addTransporterCommands(office);
  addStaffCommands(office);
}
