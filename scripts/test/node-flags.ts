/** Tests make much short-lived garbage, which a larger young heap collects less often. */
export const ROOMY_HEAP = '--max-semi-space-size=64';

/** As `serve` runs the embedded database: optimising it costs more than it saves. */
export const PLAIN_WASM = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];
