import { z } from 'zod';

export const STAGES = ['script', 'scenes', 'voice', 'render'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_CREDITS: Record<Stage, number> = { script: 2, scenes: 6, voice: 2, render: 0 };
export const SCENE_RETAKE_CREDITS = 2;
export const TOPUP_CREDITS = 100;
export const MAX_TOPUP_PACKS = 20;

export const planSchema = z.enum(['starter', 'pro']);
export type Plan = z.infer<typeof planSchema>;
export const PLAN_NAMES: Record<Plan, string> = { starter: 'Starter', pro: 'Pro' };
export const PLAN_CREDITS: Record<Plan, number> = { starter: 100, pro: 200 };

export const balanceSchema = z.object({ planCredits: z.int(), topupCredits: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

export function adPrice(voiceEnabled: boolean): number {
	return STAGE_CREDITS.script + STAGE_CREDITS.scenes + (voiceEnabled ? STAGE_CREDITS.voice : 0);
}

export function voicedAdsFor(credits: number): number {
	return Math.floor(credits / adPrice(true));
}

export function totalCredits(balance: Balance): number {
	return balance.planCredits + balance.topupCredits;
}

/** What each bucket pays of `credits`, plan credits first; null when the balance is short. */
export function splitCharge(balance: Balance, credits: number): Balance | null {
	const planCredits = Math.min(balance.planCredits, credits);
	return credits > totalCredits(balance) ? null : { planCredits, topupCredits: credits - planCredits };
}
