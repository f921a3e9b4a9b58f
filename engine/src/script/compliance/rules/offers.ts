import { MONEY, NUMBER, oneOf, PERCENT, phrases, TIME_UNIT } from '../patterns';
import type { Rule } from '../types';

const OFFER = oneOf`sale|offer|deal|discount|promo(?:tion)?|price|pricing|coupon|launch|pre order`;
const WHEN = oneOf`
	(?:at |on |this |next )?(?:tonight|today|tomorrow|midnight|noon|soon|(?:mon|tues|wednes|thurs|fri|satur|sun)day|week(?:end)?|month)
	in (?:just )?${NUMBER} ${TIME_UNIT}
	(?:on )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \d{1,2}(?:st|nd|rd|th)?
`;
const STOCK_UNIT = oneOf`units?|pieces?|pairs?|sets?|bottles?|jars?|box(?:es)?|spots?|items?|kits?|bundles?|more|of (?:these|them)`;

const DISCOUNTS = phrases`
	(?:${NUMBER} ${PERCENT}|${MONEY}) (?:off|discount|cheaper|savings?|cash back)
	(?:save|saves you|saving|discount of) (?:up to |over |an extra )?(?:${NUMBER} ${PERCENT}|${MONEY}|big)
	half (?:price|off|the price)
	(?:was|usually|normally|regularly|down from|instead of|reduced (?:to|from)|retails (?:for|at)) ${MONEY}
	on (?:sale|clearance|special offer)
	(?:flash|clearance|summer|winter|spring|holiday|launch|black friday|mega|big) (?:sale|deal)s?
	(?:special|exclusive|introductory|launch) (?:offer|price|deal|discount)|discount(?:s|ed)?|marked down
	prices? (?:just )?(?:drop(?:ped)?|cut|slashed)
	buy ${NUMBER},? get ${NUMBER}(?: free)?|bogo|(?:two|three|2|3) for (?:the price of (?:one|two)|1|2|one<END>)
	(?:promo|coupon|voucher) codes?|coupons?(?! (?:organi[sz]er|holder|binder|wallet))
	(?:use|enter|with) (?:the )?code [a-z0-9]{3,20}
	(?<![a-z]-)free (?:shipping|delivery|returns|gifts?|samples?|trial|refills?)|ships? (?:for )?free
	(?:get|second|third) (?:one |it )?(?:is )?(?:for )?free<END>|money back|full refund
	(?:${NUMBER} (?:day|month|year)|life time) (?:warranty|returns|trial)
	(?:a|one) (?:third|quarter) off(?! the (?!price))|(?:shipping|delivery) is (?:free|on us)
	(?:we|i)(?:'ve| have)? (?:cut|slashed|dropped|halved) (?:the|our) prices?|(?:throw|throwing) in a free
`;
const DEADLINES = phrases`
	${OFFER}s? ~2 (?:jumps?|climbs?|increases?|vanish(?:es)?|ends?|ending|expires?|closes?|is over|runs out|disappears|goes (?:back )?up|go up|rises?|doubles?|(?:good|valid|lasts|runs) (?:until|through|till))(?: ${WHEN})?
	<START>(?:hurry,? )?(?:it )?(?:ends|expires) ${WHEN}|expires ${WHEN}
	(?:today|tonight|this week(?:end)?|${NUMBER} (?:hours|days?)) only|only (?:until|till|through) ${WHEN}|limited time
	(?:last|final) chance|(?:last|final) (?:day|hours|call) (?:to (?:buy|order|save|shop|get)|of the ${OFFER})
	${NUMBER} (?:hours?|days?|minutes?) left (?:to (?:buy|order|save|shop|get|grab|claim)|on (?:this|the) ${OFFER})
	only ${NUMBER} (?:hours?|days?) left
	(?:order|buy) (?:by|before|within|in the next) (?:${WHEN}|${NUMBER} ${TIME_UNIT})
	before (?:the )?${OFFER}s? (?:ends?|goes|go|rises?|jumps?|changes)|gone (?:by|after|at) midnight
	(?:this|the) ${OFFER} won't last
	(?:until|till|through|before) ${WHEN} to (?:(?:get|grab) (?:yours|one|it|this|the ${OFFER})|claim|lock in|order|buy|save)
	${NUMBER} ${TIME_UNIT} to (?:claim|order|buy|grab) (?:yours|it|one)
	(?:this|that|the current) price ~2 (?:until|till|for long|won't|only)|(?:back to|before it's) full price
`;
const SCARCITY = phrases`
	(?:only|just|fewer than|less than|under) (?:${NUMBER}|a (?:few|handful|couple|dozen|hundred)) (?:${STOCK_UNIT} )?(?:are |is )?(?:still )?(?:on (?:the|our) shel(?:f|ves)|up for grabs|in (?:this|each|your) (?:size|colou?r|shade)|left(?! (?:turn|hand|foot|shoe|sock|to do))|remain(?:s|ing)?|available|in stock|(?:ever |were )?made<END>)
	(?:${NUMBER}|few) ~2 (?:left|remain(?:s|ing)?) in (?:stock|(?:the|our) warehouse|this batch)
	(?:last|final) (?:${NUMBER}|few) (?:units|pairs|pieces|in stock|left|in the warehouse|available|remaining)
	(?:we're|we are) down to|down to (?:the last (?:${NUMBER} units|few)|our (?:last|final))|(?:fewer than|hurry,? (?:only|just)) ${NUMBER} ~3 (?:left|remain(?:ing)?)
	<START>(?:\d{1,4}|few) left
	(?:low|limited) (?:in |on )?(?:stock|supply|supplies|quantit(?:y|ies)|inventory|availability|edition|run|batch|drop|release)
	(?:stocks?|supplies|inventory|quantities)(?:'s| is| are)? (?:very )?(?:running |getting )?(?:[a-z]{3,12}ly |very |so |almost )?(?:low|limited|out(?! on)|dwindling|gone|exhausted|scarce|tight)
	(?:almost|nearly) (?:sold out|out of stock)|<START>(?:hurry,? )?(?:it's |they're |we're )?(?:almost|nearly) gone
	(?:back in|out of) stock|(?:just |finally )restocked|(?:no|won't|never|not) (?:be )?restock(?:s|ed|ing)?
	(?:we|they) (?:only (?:made|have)|(?:made|have) (?:only|just)) ${NUMBER}|(?:almost|nearly) none left
	(?:not many|hardly any|very few) left|(?:won't|will not) (?:be (?:here|around|in stock)|stay in stock) (?:for )?long
	(?:last|final) (?:batch|restock|units)|never (?:be )?(?:coming back|made again)|being discontinued
	before (?:it's|it is|they're|they are) (?:all )?(?:gone(?! (?:cold|flat|warm|dark|off|stale))|sold)
	(?:get|grab|order|buy) ~2 before (?:it|they|we) (?:runs?|sells?) out
	(?:once|when) (?:it's|they're) gone,? (?:it's|they're) gone|first ${NUMBER} (?:orders|buyers|customers)
	${NUMBER} (?:${STOCK_UNIT} )?(?:still )?in stock|<START>${NUMBER} (?:left|remaining)<END>(?!, ${NUMBER} right)
	(?:sizes|colou?rs|shades|units|stocks?) (?:is|are) (?:disappearing|vanishing|going (?:fast|quick(?:ly)?)|running out|selling)
	(?:we're|we are) (?:almost|nearly|running) (?:out|low)
	(?:last|final) ${NUMBER} (?:${STOCK_UNIT} )?(?:in|from) (?:the|our|this) (?:warehouse|batch|run)
	limited to (?:just |only )?${NUMBER} ${STOCK_UNIT}
`;

export const OFFERS: Rule[] = [
	...[DISCOUNTS, DEADLINES, SCARCITY].map(patterns => ({
		name: 'invented_proof' as const,
		patterns,
		canBeSupplied: true,
	})),
	// TikTok Shop flags this wording even when it is true.
	{ name: 'invented_proof', patterns: phrases`while (?:stocks?|supplies|supply|they|quantities) lasts?` },
];
