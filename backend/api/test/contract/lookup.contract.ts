import { expect, it } from 'vitest';
import { expectRefusal, unique, type World } from './world';

export function lookupContract(world: World) {
  const search = (q: string) => world.phone().api.schools.search(q);

  it('finds schools by name or code, whatever the case and accents', async () => {
    const tag = unique();
    const second = await world.school({ name: `Zenith ${tag}` });
    const first = await world.school({ name: `École ${tag}`, code: `SJ-${unique()}` });
    expect(await search(` ECOLE ${tag} `)).toEqual([first]);
    expect(await search(`${tag} zen`)).toEqual([second]);
    expect(await search(first.code.toLowerCase())).toEqual([first]);
    expect(await search(tag)).toEqual([first, second]);
    await expectRefusal(search(' ec '), 'invalid_request');
  });

  it('finds a school by its town too', async () => {
    const tag = unique();
    const school = await world.school({ name: `St. Mary's ${tag}` });
    expect(await search(`stmarys ${tag} school ${school.city}`)).toEqual([school]);
  });

  it.each(["St. Mary's", 'St. Mary’s', 'St Marys'])(
    'finds %s however its dot and apostrophe are typed',
    async (name) => {
      const tag = unique();
      const school = await world.school({ name: `${name} ${tag}` });
      await world.school({ name: `St. Mark's ${tag}` });
      for (const typed of ['st marys', "st. mary's", 'St.Mary’s']) {
        expect(await search(`${typed} ${tag}`)).toEqual([school]);
      }
    },
  );

  it('gives at most 20 schools, and first the one whose code was typed', async () => {
    const tag = unique();
    for (let count = 0; count < 21; count++) await world.school({ name: `${tag} ${count}` });
    const coded = await world.school({ name: 'Zenith', code: tag });
    const found = await search(tag);
    expect([found.length, found[0]]).toEqual([20, coded]);
  });

  it('takes % and _ as text', async () => {
    const tag = unique();
    const literal = await world.school({ name: `${tag} 100%_ok` });
    await world.school({ name: `${tag} 100 is ok` });
    expect(await search(`${tag} 100%_`)).toEqual([literal]);
    expect(await search('%%%')).toEqual([]);
  });

  it('finds a child in the linked schools only, with where they are', async () => {
    const { school, bus, send, asha } = await world.onTrip('from_school');
    const second = await world.school();
    await world.bus(second, { number: '3', names: ['Natásha'] });
    await world.depot();
    const { fleet } = (await world.transporter(school, second)).api;
    const boarding = world.mark(asha);
    world.wait(1);
    const drop = world.mark(asha, 'dropped');
    await send(boarding, drop);

    expect(await fleet.findChildren('ASHA')).toMatchObject({
      children: [
        {
          id: asha,
          school,
          bus: { id: bus.id },
          whereabouts: { place: 'dropped', level: null, busNumber: '7', at: drop.at },
        },
        { name: 'Natásha', stopName: 'Stop 1', school: second, ride: null },
      ],
      more: false,
    });
    await send(world.undo(drop));
    const [found] = (await fleet.findChildren('asha')).children;
    expect(found?.whereabouts).toMatchObject({ place: 'on_bus', at: boarding.at });
    expect((await fleet.findChildren('%%')).children).toEqual([]);
    await expectRefusal(fleet.findChildren(' '), 'invalid_request');
  });

  it('says when a list of children was cut short', async () => {
    const school = await world.school();
    await world.bus(school, { names: Array.from({ length: 100 }, (_, index) => `Sam ${index}`) });
    const { children, more } = await (
      await world.transporter(school)
    ).api.fleet.findChildren('sam');
    expect([children.length, more]).toEqual([50, true]);
  });
}
