// The rules for credits and plans, written again as plainly as possible. It shares no code with the server.
// Each method gives the HTTP status to expect.

const ALLOWANCE = { starter: 100, pro: 200 };
const CENTS = { starter: 2900, pro: 4900 };
const KEPT_AFTER = { script: 0, compliance: 0, scenes: 2, voice: 8, voice_key: 8, render: 0 };
const SPENT_ONCE_IN = { script: 2, scenes: 8, voice: 10, render: 10 };

function monthsAfter(anchor, months) {
	const date = new Date(anchor);
	const lastDay = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months + 1, 0)).getUTCDate();
	return date.setUTCFullYear(date.getUTCFullYear(), date.getUTCMonth() + months, Math.min(date.getUTCDate(), lastDay));
}

export class ModelUser {
	credits = { plan: 0, topup: 0 };
	plan = null;
	cycle = 0;
	centsPaid = 0;
	cardWorks = true;
	ads = [];

	constructor(clock) {
		this.clock = clock;
	}

	get hasPlan() {
		return Boolean(this.plan) && this.plan.status !== 'canceled';
	}

	nextPeriodEnd() {
		let months = 1;
		while (monthsAfter(this.plan.anchor, months) <= Math.max(this.clock.time, this.plan.periodEnd)) {
			months++;
		}
		return monthsAfter(this.plan.anchor, months);
	}

	startCycle(name) {
		Object.assign(this.plan, {
			name,
			status: 'active',
			periodEnd: this.nextPeriodEnd(),
			pending: null,
			cancelled: false,
			lapsesAt: null,
		});
		this.credits.plan = ALLOWANCE[name];
		this.centsPaid += CENTS[name];
		this.cycle++;
	}

	renew(paid) {
		if (!this.hasPlan || this.plan.cancelled) {
			return 409;
		}
		if (paid) {
			this.startCycle(this.plan.pending ?? this.plan.name);
		} else {
			this.plan.status = 'past_due';
			this.plan.lapsesAt ??= this.nextPeriodEnd();
		}
		return 200;
	}

	catchUp() {
		const { plan } = this;
		if (!this.hasPlan || this.clock.time < (plan.lapsesAt && !plan.cancelled ? plan.lapsesAt : plan.periodEnd)) {
			return;
		}
		if (plan.cancelled || plan.lapsesAt) {
			Object.assign(plan, { status: 'canceled', cancelled: true, pending: null });
			this.credits.plan = 0;
			this.cycle++;
		} else {
			this.renew(this.cardWorks);
		}
	}

	topUp(packs) {
		if (!this.cardWorks) {
			return 402;
		}
		this.credits.topup += 100 * packs;
		this.centsPaid += 2500 * packs;
		return 200;
	}

	choose(name) {
		const isUpgrade = this.hasPlan && ALLOWANCE[name] > ALLOWANCE[this.plan.name];
		const startsCycle = !this.hasPlan || this.plan.status === 'past_due';
		if (isUpgrade && startsCycle) {
			return 409;
		}
		if ((isUpgrade || startsCycle) && !this.cardWorks) {
			return 402;
		}
		if (startsCycle) {
			this.plan = this.hasPlan ? this.plan : { anchor: this.clock.time, periodEnd: this.clock.time };
			this.startCycle(name);
			return 200;
		}
		if (isUpgrade) {
			this.plan.name = name;
			this.credits.plan += 100;
			this.centsPaid += 2000;
		}
		Object.assign(this.plan, { cancelled: false, pending: name === this.plan.name ? null : name });
		return 200;
	}

	setCancelled(cancelled) {
		if (!this.hasPlan) {
			return 409;
		}
		this.plan.cancelled = cancelled;
		this.catchUp();
		return 200;
	}

	revoke(amount) {
		let taken = 0;
		for (; taken < amount && this.credits.plan + this.credits.topup > 0; taken++) {
			this.credits[this.credits.topup > 0 ? 'topup' : 'plan']--;
		}
		return taken;
	}

	/** An ad holds a stack of single credits, each marked with its bucket. A refund pops them. */
	startJob(ad, price, change = null) {
		if (price > this.credits.plan + this.credits.topup) {
			return 402;
		}
		ad.job = { heldBefore: ad.held.length, cycle: this.cycle, change };
		for (let i = 0; i < price; i++) {
			const bucket = this.credits.plan > 0 ? 'plan' : 'topup';
			this.credits[bucket]--;
			ad.held.push(bucket);
		}
		ad.status = change ? 'ready' : 'queued';
		return 200;
	}

	refundDownTo(ad, kept, planCreditsExpired) {
		for (const bucket of ad.held.splice(kept)) {
			this.credits[bucket] += bucket === 'plan' && planCreditsExpired ? 0 : 1;
		}
		ad.job = null;
	}

	create(voiced) {
		const ad = {
			voiced,
			held: [],
			stages: ['script', 'scenes', ...(voiced ? ['voice'] : []), 'render'],
			versions: new Set(),
		};
		if (this.startJob(ad, voiced ? 10 : 8) === 402) {
			return 402;
		}
		this.ads.push(ad);
		return 201;
	}

	retry(ad) {
		return ad.status === 'failed' ? this.startJob(ad, (ad.voiced ? 10 : 8) - ad.held.length) : 409;
	}

	regenerate(ad) {
		if (ad.status !== 'ready' || ad.job) {
			return 409;
		}
		ad.stages = ['scenes', 'render'];
		return this.startJob(ad, 2, { voiced: ad.voiced });
	}

	switchVoice(ad, voiced) {
		if (ad.status !== 'ready' || ad.job) {
			return 409;
		}
		if (ad.versions.has(voiced)) {
			ad.voiced = voiced;
			return 200;
		}
		ad.stages = voiced ? ['voice', 'render'] : ['render'];
		return this.startJob(ad, voiced ? 2 : 0, { voiced });
	}

	succeed(ad) {
		ad.voiced = ad.job.change?.voiced ?? ad.voiced;
		ad.versions.add(ad.voiced);
		Object.assign(ad, { status: 'ready', job: null });
	}

	fail(ad, stage, code) {
		ad.status = ad.job.change ? 'ready' : 'failed';
		ad.stages = ad.stages.slice(ad.stages.indexOf(stage));
		this.refundDownTo(ad, ad.job.change ? ad.job.heldBefore : KEPT_AFTER[code], !this.hasPlan);
	}

	/** `stage` is the one running, if any is. */
	delete(ad, stage) {
		if (ad.job) {
			const kept = stage && !ad.job.change ? SPENT_ONCE_IN[stage] : ad.job.heldBefore;
			this.refundDownTo(ad, kept, !this.hasPlan || ad.job.cycle !== this.cycle);
		}
		this.ads.splice(this.ads.indexOf(ad), 1);
	}
}
