import { z } from 'zod';

// zod would try `new Function` as each schema is made, which the content policy forbids.
z.config({ jitless: true });
