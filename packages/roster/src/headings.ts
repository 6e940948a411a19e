import { once } from 'es-toolkit';
import type { ColumnField } from './fields';
import { keyOf, spellings, wordsIn } from './text';
import { AFTERNOON_WORDS as PM, MORNING_WORDS as AM } from './words';

/** What a heading says. The three kinds of route become the bus in a file with no bus column. */
export type Meaning = ColumnField | 'route_number' | 'am_route' | 'pm_route';

const CHILD = 'student|students|pupil|pupils|child|childs|learner';
const NO = 'no|nr|num|number|id|code';
const BUS = `bus|schoolbus|vehicle|coach |name|${NO}`;
const ROUTE = '|bus|travel|transport|transportation route';
const STOP = 'stop|busstop|stoppage |name|description|location|code|id';
const SPOT = 'point|location|place |name';
const ORDER = '|stop order|sequence|seq |no';
const PICKUP = '|am|morning pick|pickup|boarding';
const DROP = '|pm|afternoon|evening drop|dropoff|dropping|alighting|setdown';

const oneWay = (way: string, thing: string): string[] => [`${way} ${thing}`, `${thing} ${way}`];
const ticks = (way: string): string =>
  `|ride|rides|transport ${way} |rider|transport|transportation`;

/** Patterns for `spellings`. If two columns have one meaning, the one listed first is suggested. */
const KNOWN: Partial<Record<Meaning, string[]>> = {
  student_id: [
    `${CHILD}|studentid|admission|admissions|adm|admn|ad|enrolment|enrollment ${NO}`,
    `registration|reg|scholar|gr|local|localstudent ${NO}`,
    'id|idno|idnumber|upn|uniquepupilnumber|pupilref|pupilreference',
    '|user|student sourceid|sourcedid|sisid',
    'identifier|personid|stateid|statestudentid|statestudentnumber',
    `roll ${NO}`,
  ],
  name: [
    `|${CHILD}|legal|display|passenger|rider |full name`,
    `|name|nameof|nameofthe ${CHILD}`,
    'lastfirst|lastnamefirstname|surnameforename',
  ],
  first_name: [`|${CHILD} |legal first|firstname|forename|forenames|givenname|givennames`],
  middle_name: [`|${CHILD} |legal middlename|middlenames`],
  last_name: [`|${CHILD} |legal last|lastname|surname|familyname`],
  class: [
    'class|grade|std|standard |name|level|section|sec|division|div|andsection|anddivision',
    'form|reg|grades|homeroom|batch',
    'form|tutor|reg|roll|registration group',
    '|nc year |group|level',
  ],
  section: ['section|sec|division|div |name'],
  bus: [BUS, 'transport|transportation code'],
  am_bus: oneWay(`${AM}|arrival`, BUS),
  pm_bus: oneWay(`${PM}|departure|goinghome`, BUS),
  route: [`${ROUTE} |name|title|description`],
  route_number: [`${ROUTE} ${NO}`],
  am_route: oneWay(AM, `${ROUTE} |name|no|number`),
  pm_route: oneWay(PM, `${ROUTE} |name|no|number`),
  capacity: ['|bus|vehicle|seat|seating|max capacity', '|bus|total|noof|numberof|max seats'],
  stop: [STOP, ...oneWay(AM, STOP), `${PICKUP} |stop|address`, `${PICKUP} ${SPOT}`],
  pm_stop: [...oneWay(PM, STOP), `${DROP} |stop|address`, `${DROP} ${SPOT}`],
  stop_order: [ORDER, ...oneWay(AM, ORDER), '|bus stop no|nr|num|number|position'],
  pm_stop_order: oneWay(PM, ORDER),
  pickup_time: [`${PICKUP} time|timing`, `|${AM} |bus|stop time|timing`],
  pm_time: [`${DROP} time|timing`, `${PM} |bus|stop time|timing`],
  run: ['|bus run|tier |no|number', 'trip no|number'],
  direction: [
    '|trip|travel direction',
    'ampm|amorpm|fromto|tofrom|triptype',
    'pickup |or drop |off',
  ],
  // Only this exact heading, so that no other notes column reaches a driver without a question.
  driver_note: ['drivernote'],
  status: [`|${CHILD}|enrolment|enrollment|current|transport|rider status`, 'activeinactive'],
  active: ['|is active|enrolled'],
  inactive: ['|is inactive|withdrawn|left|leaver'],
  enroll_status: ['enrollstatus'],
  mode: [
    '|usual modeof transport|transportation|travel',
    'transport|transportation|travel mode',
    'bus|transport required|needed|opted|availed',
    'usesbus|usestransport|busrider',
  ],
  walks_to_school: ['walkstoschool'],
  walks_home: ['walkshome |fromschool'],
  rides_to_school: [ticks('am|morning')],
  rides_home: [ticks('pm|afternoon|evening|dismissal')],
  days: ['|ride|week|travel day|days', 'dayofweek|daysofweek'],
  start_date: ['start|begin|first|from date|day', 'datefrom|validfrom|effectivedate'],
  end_date: ['end|stop|last|to|exit|leaving|withdrawal date|day', 'dateto|validto|dateofleaving'],
  guardian_phone: [
    '|guardian|parent|mother|father|home|emergency|contact phone|mobile|telephone |no|number',
  ],
  medical_note: ['medical|health |note|notes|alert|alerts|condition|conditions', 'allergies'],
  met_by: ['metby|mustbemet|mustbemetby'],
  ignore: [
    'dob|dateofbirth|birthdate|birthday|age|gender|sex|ethnicity|race|religion|nationality',
    `|${CHILD}|parent|guardian email |address`,
    `|${CHILD}|home|street|postal|mailing address |1|2|line1|line2`,
    'street|city|town|state|county|country|zip|zipcode|postcode|postalcode|pincode',
    'password|username|login|photo|timestamp|datelastmodified|schoolyear|academicyear',
    'fee|fees|fare|farers|amount|sno|slno|srno|serialno',
    'driver|conductor|attendant |name|contact|phone|mobile',
    'parent|parents|guardian|father|fathers|mother|mothers |name',
    'preferred|chosen name|firstname|forename|lastname|surname',
  ],
};

/** A column with one of these headings is always asked about, with this as the suggestion. */
const LIKELY: Partial<Record<Meaning, string[]>> = {
  student_id: ['matricula|matricule|noidescolar|schulernummer'],
  name: ['aluno|aluna|nome|nomedoaluno|alumno|alumna|alumnoa|eleve'],
  first_name: ['vorname|prenom|nombre'],
  last_name: ['nachname|nom|sobrenome|apellido|apellidos|primerapellido|segundoapellido'],
  class: ['turma|klasse|classe|clase|curso|unidad'],
  bus: ['transport|transportation|onibus|autocarro|autobus|rota|ruta|linie|ligne|circuit'],
  pm_bus: ['ruckfahrt|retour|regreso|volta'],
  stop: ['ponto|paragem|parada|haltestelle|arret'],
  status: ['situacao|estado|estadomatricula|statut'],
  direction: ['is dropoff|pickup|am|pm'],
};

/** A heading with one of these words is likely to be about this. */
const TELLING_WORDS: Record<string, Meaning> = {
  sibling: 'second_child',
  brother: 'second_child',
  sister: 'second_child',
  transfer: 'second_bus',
  connecting: 'second_bus',
};

export const SCHOOL_HEADINGS = spellings('school|campus|site|building |name|code|id');

/** As report writers name a column: "student.lastName", "[Students]Last_Name", "metadata.bus". */
const TABLE_NAME = /^(\[\w+\]|(students?|transportation|metadata(\.\w+)?)[._])(?=\w{3})/i;
/** Such as "(optional)", "(Y/N)" or "(if different)". */
const HINT = /\((optional|required|mandatory|y(es)?\/no?|hh:mm|if .*)\)$|if different$/i;

interface Match {
  meaning: Meaning;
  rank: number;
}

function lookUpIn(table: Partial<Record<Meaning, string[]>>): (text: string) => Match | undefined {
  // Thousands of spellings, so they are listed only when a file is read. The first one wins.
  const matches = once(() => {
    const all = (Object.entries(table) as [Meaning, string[]][]).flatMap(([meaning, written]) =>
      spellings(...written).map((key, rank) => [key, { meaning, rank }] as const),
    );
    return new Map(all.reverse());
  });
  return (text) => matches().get(headingKey(text));
}

const [inKnown, inLikely] = [lookUpIn(KNOWN), lookUpIn(LIKELY)];

export function headingKey(heading: string): string {
  return keyOf(heading.replaceAll('#', 'no')).slice(0, 120);
}

export function knownHeading(heading: string): Match | undefined {
  const bare = heading.slice(0, 200).replace(HINT, '');
  return inKnown(bare) ?? inKnown(bare.replace(TABLE_NAME, ''));
}

export function likelyHeading(heading: string): Meaning | undefined {
  const said = wordsIn(heading);
  const telling = Object.keys(TELLING_WORDS).find((word) => said.includes(word));
  // A known heading with a year in it, such as "Bus 2026-27".
  const dated = inKnown(said.filter((word) => !Number(word)).join(''));
  return telling ? TELLING_WORDS[telling] : (inLikely(heading) ?? dated)?.meaning;
}
