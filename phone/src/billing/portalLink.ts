import { create } from 'zustand';

/** Kept out of the route, so that no link can make the app frame a page of its choosing. */
export const usePortal = create<{ path: string | null }>(() => ({ path: null }));
