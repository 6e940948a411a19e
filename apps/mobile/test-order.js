const { default: Sequencer } = require('@jest/test-sequencer');
const { union, uniqBy } = require('es-toolkit');

/**
 * A platform's first file compiles React Native for it, which can take a minute. So each platform
 * gets a worker of its own at the start, and no two workers do that work side by side.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const platformOf = ({ context }) => context.config.haste.defaultPlatform;
    const firsts = uniqBy(sorted.filter(platformOf), platformOf);
    const queue = sorted.filter((test) => !platformOf(test));
    return union([...firsts, ...queue], sorted);
  }
};
