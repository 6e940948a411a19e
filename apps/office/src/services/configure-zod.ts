import { z } from 'zod';

// zod would compile its schemas with `new Function`, which the content policy forbids.
z.config({ jitless: true });
