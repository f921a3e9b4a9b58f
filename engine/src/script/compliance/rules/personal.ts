import { oneOf, phrases } from '../patterns';
import type { Rule } from '../types';

const TRAIT = oneOf`
	overweight|obese|fat|chubby|skinny|ugly|bald(?:ing)?|wrinkly|depressed|anxious|bipolar|disabled|autistic|infertile
	pregnant
	menopausal|sick(?! (?:of|and))|(?:too |getting )old(?:er)?|old<END>|elderly|middle aged|a senior
	(?:over|under|past|turning) (?:[1-9]\d|(?:thir|for|fif|six|seven)ty)(?! (?:minutes|seconds|miles|tabs|steps|e mails))
	in your (?:[2-8]0'?s|(?:twen|thir|for|fif|six|seven)ties)
	broke|poor|bankrupt|unemployed|in debt|low income|on (?:welfare|benefits)|divorced|gay|lesbian|bisexual
	trans(?:gender)?|queer
	(?:a )?(?:christian|muslim|jewish|hindu|catholic|atheist|buddhist|asian|latin[oa]|hispanic|immigrant)
	(?:black|white)<END>|a (?:black|white) (?:wo)?man
`;
const FLAW = oneOf`
	wrinkles|cellulite|double chin|muffin top|beer (?:belly|gut)|love handles|bald (?:spot|patch|head)|receding hairline
	thinning hair
	(?:sagg(?:y|ing)|ag(?:e)?ing|flabby|ugly|fat) (?:skin|face|arms|body|neck|thighs|belly)|yellow teeth
	bad (?:breath|credit|skin|teeth)
	weight problem|extra (?:weight|pounds)|debts?|credit score|disability|religion|ethnicity|sexuality
`;

export const PERSONAL_ATTRIBUTES: Rule = {
	name: 'personal_attribute',
	patterns: phrases`
		(?:are you|you're|you are|you look|do you (?:feel|look)|you feel|feeling|tired of (?:being|looking|feeling)|sick of (?:being|looking|feeling)) (?:still |so |a bit |too |also |always )?${TRAIT}
		<START>${TRAIT}(?: and [a-z]{3,12})?(?=\?)(?<!black|white)
		(?:your|hate (?:that|those)|(?:tired|sick) of (?:that|those)) ${FLAW}|at your age|(?:wo)?men your age
		(?:ashamed|embarrassed|insecure|self conscious) (?:of|about|by) your (?:body|weight|skin|face|smile|teeth|belly|age|size|looks|legs|arms)
		hate your (?:body|skin|face|belly|thighs|nose)
		(?:do you|if you|you) suffer from|suffering from
		struggling (?:with (?:your )?(?:weight|debt|money|mental health)|to pay)
		(?:can't|cannot) (?:afford|pay) (?:your |the )?(?:rent|bills|groceries)|pay check to pay check
		other (?:christians|muslims|singles|seniors)
	`,
};
