import { randomUUID } from 'node:crypto';
import { expect, officeOf, rosterRows } from '../support';
import { signIn } from '../support/entry';
import { choose, openBus } from '../support/fleet';
import type { Row, Scene } from './row';

async function storedPlans({ server, school }: Scene) {
  return (await officeOf(server).plans(school.code)).plans;
}

export const planRows: Row[] = [
  {
    route: 'POST /schools/{schoolId}/children/{childId}/plans',
    outcome: 'saving again makes no second plan',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const [child] = await school.children('7');
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap(child!.name);
      await phone.tap('Add a plan');
      await choose(phone, 'radio', 'Absent');
      await losingReply(() => phone.tap('Save plan'));
      await phone.see('No connection');
      await phone.tap('Save plan');
      await phone.see('Plan saved');
      expect(await storedPlans(scene)).toHaveLength(1);
    },
  },
  {
    route: 'DELETE /schools/{schoolId}/plans/{planId}',
    outcome: 'the gate list finds the tap undone',
    async play(scene) {
      const { school, phone, losingReply } = scene;
      const { plans } = school.transporter.api;
      const { today, children } = await plans.gateList(school.id);
      await plans.add(school.id, children[0]!.id, {
        id: randomUUID(),
        reason: 'collected',
        from: today,
      });
      await signIn(phone, school);
      await phone.tap('Gate list');
      await losingReply(() => phone.tap('Undo'));
      await phone.see('20 children still due');
      await phone.seeNo('No connection');
      expect(await storedPlans(scene)).toEqual([]);
    },
  },
  {
    route: 'POST /buses/{busId}/moves',
    outcome: 'moving again moves each child once',
    async play(scene) {
      const { server, school, phone, losingReply } = scene;
      const rows = rosterRows([
        { number: '7', students: 20 },
        { number: '4', students: 1 },
      ]);
      await officeOf(server).importRoster(school.code, { rows });
      await signIn(phone, school);
      await openBus(phone, '7');
      await phone.tap('Breakdown');
      await choose(phone, 'radio', /^Bus 4/);
      await losingReply(() => phone.tap('Move 20 children'));
      await phone.see('No connection');
      await phone.tap('Move 20 children');
      await phone.see('Moved to Bus 4');
      expect(await storedPlans(scene)).toHaveLength(20);
    },
  },
];
