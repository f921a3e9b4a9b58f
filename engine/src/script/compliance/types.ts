export type RuleName = 'url' | 'off_platform' | 'medical' | 'absolute' | 'invented_proof' | 'personal_attribute';

export interface Finding {
	rule: RuleName;
	/** The words at fault, as they were written. */
	phrase: string;
}

/** One kind of fault. */
export interface Rule {
	name: RuleName;
	/** Matched against the text in lower case. */
	patterns: RegExp[];
	/** Matched against the text with its capitals. */
	casedPatterns?: RegExp[];
	/** Look-alikes: a match that lies wholly inside one of these is let go. */
	innocent?: RegExp[];
	/** The claim is allowed when the creator's own facts make it. */
	canBeSupplied?: boolean;
}

/** Completes "… because it is …". */
export const RULE_REASONS: Record<RuleName, string> = {
	url: 'a web address, and ads may not send buyers off TikTok',
	off_platform: 'a call to act outside TikTok',
	medical: 'a medical, weight or body claim, which TikTok bars',
	absolute: 'an absolute claim, which TikTok bars',
	invented_proof: 'a rating, endorsement, offer or deadline that cannot be backed up',
	personal_attribute: 'a remark on the viewer’s health, body, age, identity or finances',
};
