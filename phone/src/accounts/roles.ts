import type { Role } from '@adstudio/contract';

export const ROLE_NAMES: Record<Role, string> = { creator: 'Creator', admin: 'Admin', owner: 'Owner' };
