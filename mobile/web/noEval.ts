import { z } from 'zod';

// The page's content policy forbids eval, which zod would try as schemas load.
z.config({ jitless: true });
