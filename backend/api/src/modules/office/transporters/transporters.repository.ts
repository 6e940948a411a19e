import type { OfficeTransporter, Withdrawal } from '@school-transport/types';
import { statement } from '../../../infra/database/statement';

export const LIST = statement<Omit<OfficeTransporter, 'locked'>>(`
  select t.email, t.password_hash is not null as "hasPassword",
    t.two_factor_enabled as "twoFactorEnabled", t.disabled_at is not null as disabled,
    array(
      select s.code from transporter_schools l join schools s on s.id = l.school_id
      where l.transporter_id = t.id order by s.code
    ) as schools
  from transporters t
  where t.is_transporter and ($1::text is null or t.email = $1)
    and ($2::uuid is null or exists (
      select from transporter_schools l where l.transporter_id = t.id and l.school_id = $2))
  order by t.email`);

export const LOCK = statement<{ id: string; disabled: boolean }>(`
  select id, disabled_at is not null as disabled from transporters
  where email = $1 and is_transporter for no key update`);

export const DISABLE = statement(`
  update transporters set disabled_at = coalesce(disabled_at, $2) where id = $1`);

export const LINK = statement(`
  insert into transporter_schools (transporter_id, school_id)
  select $1, unnest($2::uuid[]) on conflict do nothing`);

export const UNLINK = statement<{ schoolId: string }>(`
  delete from transporter_schools where transporter_id = $1 and school_id = any($2::uuid[])
  returning school_id as "schoolId"`);

export const LINKED = statement<{ schoolId: string }>(`
  select school_id as "schoolId" from transporter_schools where transporter_id = $1`);

/** Any linked transporter can show any active code, so all of them count, whoever issued them. */
export const BUSES_WITH_CODES = statement<Withdrawal['buses'][number] & { schoolId: string }>(`
  select b.id, s.id as "schoolId", s.code as school, b.number
  from buses b
  join schools s on s.id = b.school_id
  join driver_codes c on c.bus_id = b.id and c.revoked_at is null
  where b.school_id = any($1::uuid[])`);
