import type { Command } from 'commander';
import { DEFAULT_DATA_DIR } from '../../config/local-secrets';
import { printable } from './terminal';

type Commands = typeof import('./commands');

function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

/** Adds a command that calls the server. Its code is loaded only when it runs. */
function add(parent: Command, usage: string, description: string, name: keyof Commands): Command {
  return parent
    .command(usage)
    .description(description)
    .action(async function (this: Command) {
      const run = (await import('./commands'))[name] as (...given: unknown[]) => Promise<void>;
      await run(...this.args, this.optsWithGlobals()).catch((cause: NodeJS.ErrnoException) => {
        // A reader such as `head` has had enough.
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
  const school = ['--school <code>', "the school's code"] as const;
  const out = ['--out <file>', 'write a file, which appears only once it is whole'] as const;
  add(office, 'import <file>', "make a CSV, TSV or XLSX file the school's roster", 'importRoster')
    .requiredOption(...school)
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
    .requiredOption(...school)
    .option(...out);
  add(office, 'export', 'print the register as CSV: each child on each trip', 'exportRegister')
    .requiredOption(...school)
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day')
    .option('--student <id>', 'only this child; then the dates may be left out')
    .option(...out);
  add(office, 'today', "who is unaccounted for, and the day's flags", 'printToday').requiredOption(
    ...school,
  );
  add(office, 'alert-test', 'send a test by mail and webhook', 'testAlerts').requiredOption(
    ...school,
  );
  add(office, 'codes', "save a printable page of every bus's Driver QR code", 'saveDriverCodes')
    .requiredOption(...school)
    .requiredOption('--out <file>', 'the HTML file to write, which only you can read');
  add(office, 'feedback', 'read feedback from the app, newest first', 'readFeedback')
    .option('--school <code>', 'from this school only')
    .option('--limit <number>', 'how many to show (default: 100)');
}

function addPlanCommands(office: Command): void {
  const plan = office.command('plan').description('say what is known ahead about a child');
  const school = ['--school <code>', "the school's code"] as const;
  add(plan, 'add', 'plan an absence, a collection, or another bus or stop', 'addPlan')
    .requiredOption(...school)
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
    .requiredOption(...school)
    .option('--student <id>', 'only this child');
  add(plan, 'remove <id>', 'end a plan', 'removePlan').requiredOption(...school);
}

function addDeletionCommands(office: Command): void {
  const school = ['--school <code>', "the school's code"] as const;
  const yes = ['--yes', 'delete; without it, only say what would be deleted'] as const;
  add(office, 'erase', 'delete everything that is stored of one child', 'erase')
    .requiredOption(...school)
    .requiredOption('--student <id>', "the child's student_id")
    .option(...yes);
  add(office, 'mentions', 'find part of a name in notes, feedback and names of guests', 'mentions')
    .requiredOption(...school)
    .requiredOption('--name <name>', "the child's name")
    .option('--clear <id>', 'take the name out of this mention (repeatable)', collect);
  add(office, 'purge', 'delete the trips before a date', 'purge')
    .requiredOption(...school)
    .requiredOption('--before <date>', 'the first day to keep, as YYYY-MM-DD')
    .option(...yes);
}

function addTransporterCommands(office: Command): void {
  const transporter = office.command('transporter').description("manage transporters' accounts");
  const schools = ['--school <code>', "a school's code (repeatable)", collect] as const;
  const keepCodes = ['--keep-codes', 'do not replace the driver codes they have seen'] as const;
  const regenerate = ['--regenerate', 'replace the codes that were kept before'] as const;
  add(transporter, 'invite <email>', 'link to schools and print a sign-in QR code', 'invite')
    .requiredOption(...schools)
    .option('--png <file>', 'save the code as a picture');
  add(transporter, 'list', 'list the transporters', 'listTransporters').option(
    '--school <code>',
    'of this school only',
  );
  add(transporter, 'unlink <email>', 'take schools away', 'unlink')
    .requiredOption(...schools)
    .option(...keepCodes)
    .option(...regenerate);
  add(transporter, 'unlock <email>', 'lift the lock after failed sign-ins', 'unlock');
  add(transporter, 'reset-two-factor <email>', 'turn two-factor off', 'resetTwoFactor');
  add(transporter, 'disable <email>', 'end all access', 'disable')
    .option(...keepCodes)
    .option(...regenerate);
}

function addStaffCommands(office: Command): void {
  const staff = office.command('staff').description("manage who may use the office's page");
  const schools = ['--school <code>', "a school's code (repeatable)", collect] as const;
  add(staff, 'invite <email>', "print a link into the office's page", 'inviteStaff')
    .option(...schools)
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
  ).option(...schools);
  add(staff, 'unlock <email>', 'lift the lock after failed sign-ins', 'unlockStaff');
  add(staff, 'reset-two-factor <email>', 'turn two-factor off', 'resetStaffTwoFactor');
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
