import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type * as conf from '@lingui/conf';
import type { Plugin } from 'vite';
import { MOBILE } from '../lib/paths';

interface Transformer {
  process(text: string, file: string): { code: string };
}

/** Expands Lingui's macros and compiles its catalogues. Lingui's own plugin stops at Vite 7. */
export function lingui(): Plugin {
  const require = createRequire(join(MOBILE, 'package.json'));
  const catalogues = require('./catalogue-transformer.js') as Transformer;
  const macro = require.resolve('@lingui/babel-plugin-lingui-macro');
  // Its ES module build cannot load a configuration file.
  const linguiConfig = (require('@lingui/conf') as typeof conf).getConfig({ cwd: MOBILE });
  return {
    name: 'lingui',
    enforce: 'pre',
    transform: {
      filter: { id: [/\.po$/, /[\\/]src[\\/]strings[\\/]/] },
      async handler(text, filename) {
        if (filename.endsWith('.po')) return catalogues.process(text, filename);
        const expanded = await transformAsync(text, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript'] },
          plugins: [[macro, { linguiConfig }]],
        });
        return expanded?.code;
      },
    },
  };
}
