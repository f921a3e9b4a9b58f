import topLevelDomains from 'tlds' with { type: 'json' };
import { oneOf, phrase, phrases } from '../patterns';
import type { Rule } from '../types';

const HOST = String.raw`(?:[a-z0-9][a-z0-9\-]{0,40}[.@]){0,3}[a-z0-9][a-z0-9\-]{0,62}`;
const PATH = String.raw`(?:/[^\x20]{0,80}[a-z0-9/])?`;
const PLAIN_ENDING = oneOf`com|org|io|xyz|biz|edu|gov|ly|uk|co\.uk`;
/** Endings that are also words, and so might open a sentence that lacks its space. */
const WORD_ENDING = oneOf`net|co|shop|store|info|app|ai|us|ca|de|eu|au|tv|me|gg|ee|online|site|link|club|boutique`;
const ANY_ENDING = topLevelDomains.filter(ending => /^[a-z]+$/.test(ending)).join('|');
const BRACKETED_DOT = String.raw`(?:[(\[{<] (?:d[o0]t|\.|period|point) [)\]}>])`;

export const WEB_ADDRESSES: Rule = {
	name: 'url',
	patterns: phrases`
		(?:h[tx]{2}ps?|ftp)(?: :| colon| //)[^\x20]{0,120}|https?|[a-z]{2,12}://[^\x20]{0,120}
		www\d?(?:\.${HOST}${PATH})?|(?:double (?:u|you),? ){3}|(?:triple w|dub dub dub) dot
		${HOST}\x20?\.\x20?${PLAIN_ENDING}${PATH}|\.(?:com|net|org)|${HOST},com
		${HOST}(?:\.|\x20\.\x20?)${WORD_ENDING}(?=/)${PATH}|${HOST}\x20\.\x20?${WORD_ENDING}|${HOST}\.(?:net|co|shop)
		(?:${HOST}\x20?)?${BRACKETED_DOT} [a-z]{2,12}
		(?:${HOST}[\x20\-_])?d[o0]t (?:c[o0]m|org|io|xyz|biz|ly|uk|ai|edu|see oh em)|[a-z]{2,40}dotcom
		${HOST}[\x20\-_]d[o0]t[\x20\-_](?:${WORD_ENDING}|[a-z]\x20[a-z])
		(?:at|to|visit|on|from|type|find|see|try|open) ~3 dot (?:design|art|home|tech|see oh|beauty|skin|life|world|studio|style|fit|fashion|coffee|pet|page)
		${HOST} (?:period|point|punto|full stop) com|${HOST}(?:[.\-]c0m|,? dot,? com|-com<END>)
		(?:go to|visit|type) ~2 slash [a-z]{2,12}
		(?:go to|visit|open|type|browse) ${HOST}\.${WORD_ENDING}|tinyurl|bitly|linktr ee
		[a-z][a-z0-9\-]{0,30}\.[a-z]{2,12}/[a-z0-9][^\x20]{0,80}
		\d{1,3}(?:\.\d{1,3}){3}(?::\d{2,5})?${PATH}
	`,
	casedPatterns: [
		// Any other ending counts unless it is capitalised like the first word of a sentence.
		new RegExp(
			String.raw`(?<![\w\-])(?=[\w\-]{3})(?=\d{0,9}[A-Za-z])[\w\-]{3,63}\.(?:${ANY_ENDING}|${WORD_ENDING.toUpperCase()})(?![\w'])${PATH}`,
			'g',
		),
	],
	innocent: [
		phrase(String.raw`fl\.oz/[^\x20]{0,12}`),
		phrase(`(?:polka|swiss|a|one|each|every|tiny|little|small|red|the) dot ${WORD_ENDING}`),
		phrase('(?:at|to|visit|on|from|type|find|see|try|open) ~2 (?:polka|swiss|the|your|a) dot [a-z]{3,8}(?<!com|org)'),
		phrase(String.raw`(?:${HOST}[\x20\-])dot co ord(?:inates?|s)?|dot (?:us|me) (?:with|on)`),
	],
};

const OWNER = oneOf`my|our|the|their|her|his|its|this`;
const LINK = oneOf`(?:l[iy]nk|lnk|url)(?:s|ed)?`;
const OTHER_APP = oneOf`
	insta(?:gram)?|ig|facebook|fb|you tube|snap(?:chat)?|twitter|pinterest|reddit|discord|telegram|whats app|what's app
	we chat|messenger|twitch|patreon|substack|viber|linkedin|only fans
`;
const OTHER_SHOP = oneOf`
	amazon|amzn|etsy|e bay|walmart|shopify|temu|shein|ali express|alibaba|sephora|ulta|costco|depop|poshmark|vinted
	wayfair|nordstrom|walgreens|cvs|asos|shopee|lazada|kickstarter|whole foods|best buy|home depot|macy'?s|tesco|google
	mercari|indiegogo|kroger|aldi|lidl|ikea|lowe'?s|kohl'?s|trader joe'?s|sam's club|petco|petsmart|argos|zalando
	craigslist|gumroad|\bbing(?! cherr)|calendly|big cartel
`;
const SHOPPING = oneOf`
	buy|order|shop|find|get|grab|search|available|sold|sell|sells|purchase|check out|pick (?:it|one|yours) up|cheaper
	look (?:it|us) up|stocked|listed
`;
const GO_TO = oneOf`visit|(?:go|head|hop|jump|come|pop|run|click|log) (?:on )?(?:over )?(?:to|onto|on|by|into)|browse`;

const TO_BUY = oneOf`
	to (?:order|buy|purchase|reserve|pay|shop|claim|get (?:yours|one)|place (?:an|your) order)
	for (?:orders|pricing|prices|a quote|the (?:price|link|code)|(?:early|first) access)
`;
const CONTACT = oneOf`dms?|e mails?|inbox|reach out|get in touch|scan (?:this|it|me)|(?:message|text|call|ring|phone|contact|write to|reach) (?:us|me|our|the (?:shop|store|team|number|seller))`;
const PREMISES = oneOf`store|shop|boutique|showroom|booth|stall|kiosk|outlet|warehouse|pop up|flagship`;

export const OFF_PLATFORM: Rule = {
	name: 'off_platform',
	patterns: phrases`
		${LINK}(?:'?s| is| are)?[.,:!]{0,3} (?:in|n|on|at|@)[.,!]{0,3} (?:${OWNER}[.,]? )?bios?
		${LINK} ~4 (?:bio|description|caption|comments?|(?<!(?:low|slim|flat|thin|side)\x20)profile|stor(?:y|ies)|${OWNER} page)
		(?:bio|(?<!(?:low|slim|flat|thin).)profile|affiliate|shop|store|checkout|pinned|order|purchase)[:,]? ${LINK}
		(?:in|on|via|from|through|to|at|check(?: out)?|see|tap|click|visit|open|hit|peep) (?:${OWNER} )?bio(?! (?:based|degrad|class|lab|oil|plastic|cotton|wash|exam|notes|active|ceramic|cellulose))
		(?:my|our) bio|bio (?:has|for) ~2 (?:link|details|more|info)
		bio ~4 ${LINK}|${LINK} ~3[:?.] bio
		(?:${GO_TO}|check(?: out)?|see|tap|click|open|in|on|from|via) (?:my|our) (?:profile|home page)
		(?:${GO_TO}|check(?: out)?) (?:my|our) page|(?:our|my|the) ${LINK} (?:to|and) (?:buy|order|shop|check out)
		(?:send|sent|dm|share|post|leave|left|drop)(?: you)? (?:the|a) ${LINK}
		(?:buy|order|shop|purchase|get|pay) ~3 (?:(?:from|with|through) us direct(?:ly)?|(?:straight|direct(?:ly)?) from (?:us|the (?:maker|brand)))
		(?:my|our) own (?:store|shop|checkout)|(?:skip|bypass|outside(?: of)?|off(?: of)?|not on) tiktok
		(?:skip|bypass) the (?:app|product tag)
		(?:our|my) ~1 (?:channel|server|e mail(?: address| list)?|phone number|hotline|mailing list|stores|retail (?:store|partner)s?)
		(?:e mail|dm|direct message|private message|sms) ~3 to (?:order|buy|reserve|purchase)
		(?:order|buy|shop) ~2 (?:by|via|through|over|in) (?:e mail|dms?|text|phone|chat)|(?:text|message) us|direct message
		(?:shop|buy|order|find|available|get) ~3 (?:in store|at (?:any|your|the) ~1 (?:mall|supermarket|drugstore|pharmacy|retailer))
		(?:type|enter|paste) (?:the|our|this) (?:web )?(?:address|url)|url
		(?:click|tap|hit|follow|use|open|press|check|grab|copy|via|through|send you|drop) (?:on )?(?:${OWNER}|that|a) ${LINK}(?! (?:chain|bracelet|necklace|remov|tool|pin))
		${LINK}(?:'s| is)? (?:right |down |just )?(?:below|above|up top|here)|(?:for|want) (?:the|a) link|link tree
		link (?:is )?pinned
		swip(?:e|es|ing|ed) (?:(?:right|straight|on|your (?:finger|thumb)) ){0,3}u p{1,4}(?:wards?)?|swipe\.{1,3} up<END>|swipe,? up<END>
		swipe ~3 (?:screen|video|this ad) up|swipe (?:left |right )?to (?:shop|buy|order)
		(?:slide|flick|scroll|drag|swipe (?:it|this)|swipe your (?:finger|thumb)) up (?:now |on (?:your|the) (?:screen|phone) )?(?:to|and|for) (?:shop|buy|order|get|grab|see|learn|the link|more|yours)
		web site|web (?:shop|store|page)|home page|landing page|online (?:store|shop|boutique)
		(?:my|our) (?:own |official )?(?:site|app|blog|storefront|newsletter|showroom)
		(?:${GO_TO}|${SHOPPING} ~3 (?:on|from|at|through|via)) (?:the|their) (?:official |brand'?s? |company'?s? |main |maker'?s? )?site
		official site
		${GO_TO} (?:our|my) ~1 (?:store|shop|boutique|stall|pop up)
		(?:your|a) (?:local|nearest) (?:store|retailer|pharmacy|stockist|target|${OTHER_SHOP})|(?:store|retailer)s? near you
		(?:buy|order|shop|purchase|find) (?:it |yours |them |us |one )?(?:online|direct(?:ly)?(?! (?:from|through|in|on) (?:the (?:product )?tag|tiktok))|in stores?|off (?:the )?(?:app|platform)|outside (?:of )?(?:the app|tiktok))
		(?:available|sold|now) in stores
		(?:on|via|through|over) (?:${OWNER} )?(?:${OTHER_APP}|${OTHER_SHOP}|the gram)(?! (?:closure|button|fasten|lid|clasp|bag|river|rain|basin|jungle|pocket|strap|front|case|cover))
		(?:${SHOPPING}|${GO_TO}) ~4 (?:at|from|in) ${OTHER_SHOP}
		(?:${SHOPPING}|${GO_TO}|check|open|join|follow|see|add|dm|message|subscribe to) (?:${OWNER} )?(?:${OTHER_SHOP}|${OTHER_APP})(?! (?:closure|button|bag))
		(?:my|our) (?:${OTHER_SHOP}|${OTHER_APP})(?! (?:closure|button|bag|lid|clasp))
		${OTHER_SHOP} (?:store(?:front)?|shop|page|listing|link|prime|cart|finds?|has it)
		(?:${SHOPPING}|${GO_TO}|available) ~3 (?:at|from|to) (?:target|boots)<END>|(?:${SHOPPING}) ~3 at target
		(?:head|go|run) to target|(?:follow|find|dm) (?:us|me) on (?:x|threads|signal)
		whats app|telegram (?:us|me|group|channel)|venmo|cash app|zelle|pay pal|google (?:us|it|me|our|the (?:name|brand))
		<START>(?:just )?google|search (?:the web|online)|(?:search|look) (?:for )?(?:us|it) (?:up )?online
		(?:dm|pm|e mail|inbox) (?:us|me)
		(?:text|message|msg|call|phone|ring|contact) (?:us|me) ~2 (?:to (?:order|buy|get|reserve|place|claim)|at|on|for (?:the |a |your )?(?:price|order|link|code|details|info|yours)|now|today|directly)
		(?:dm|dms|text|call|e mail|message) (?:now )?(?:to (?:order|buy)|for (?:the )?(?:price|link|details|orders?))
		(?:send|shoot|drop|give) (?:us|me) an? (?:dm|text|e mail|message|call|ring)|(?:into|in) (?:my|our) dms|call now
		(?:call|text) our|order (?:by|via|over) (?:the )?(?:phone|text|e mail|dm)
		text ~2 to \d{4,6}
		(?:call|text|dial|phone|tel|ring|message|reach|contact):? (?:us |me )?(?:at |on )?\+?\d[\d\x20().\-]{5,14}\d
		\(?\d{3}\)?[\x20.\-]\d{3}[.\-]\d{4}|\+\d{1,3}(?:[\x20.\-]\d{2,6}){2,4}|1 8[08]{2}[\x20\-][a-z0-9\-]{4,10}
		(?:text|call|dial|phone|ring|message|send|sms) ~5 (?:to|at|on) \+?\(?\d{3}[\d\x20().\-]{1,14}\d(?! (?:degrees|calories|steps|words))
		(?:${SHOPPING}|pick up|pay|try|look for|ask for|spot) ~6 (?:at|from|in|to) ${OTHER_SHOP}
		(?:instead of|rather than|don't|do not|skip) (?:order|buy|shopp?|check|pay)(?:ing)? (?:it |out )?(?:here|on tiktok|in the app)
		[a-z0-9._]{1,40}\x20?(?:@|[(\[]at[)\]]|\x20at\x20)\x20?(?:gmail|yahoo|outlook|hotmail|icloud)
		qr(?: codes?)?|scan (?:the|this|our) (?:qr|code|barcode)|scan to (?:shop|buy|order)|app store|play store|google play
		(?:download|install) (?:the|our|my) ~1 app
		(?:join|sign up (?:for|to)|subscribe to) (?:our|my|the) ~1 (?:newsletter|(?:mailing|e mail) list|channel|server)
		(?:leave|close|exit) (?:tiktok|the app) (?:and|to)|(?:open|in|into) your browser
		${CONTACT} ~4 ${TO_BUY}|(?:message|text|contact) (?:us|me) (?:privately|directly)|(?:my|our) dms
		(?:to|call|text) our number|our (?:e mails|sales team)
		(?:orders?|payments?|check out|bookings?) ~2 (?:by|via|over|through|on) (?:the |our |an? )?(?:phone|e mail|text|dms?|page|online form|form)
		(?:our|online) order form
		(?:${GO_TO}|stop by|drop by|swing by|(?:see|find|meet) us at) (?:our|my) ~2 ${PREMISES}
		(?:look for|find|buy|get|sold|available|stocked) ~2 (?:in|at) (?:most |all |major )?(?:supermarkets|stores|shops|pharmacies|retailers)
		(?:bank|wire) transfer|wire (?:us|me|the money)|pay (?:us|me) (?:direct(?:ly)?|in|by|with)
		(?:leave|close|exit) this app|cheaper elsewhere
		${OTHER_SHOP} (?:also |still |now )?(?:carries|stocks|sells|ships|delivers|lists)|aisle ~2 at
		(?:search|look up|type) ~4 (?:on the (?:web|internet)|online|search engine)|search (?:for )?our (?:brand )?name
		open (?:safari|chrome|a browser|a new tab)|(?:point|aim|hold) your (?:phone|camera) ~2 (?:the|this) code
		@[a-z0-9_.]{2,30} on (?!tiktok)[a-z]{1,12}
		where the link is|(?:comment|reply|type) link
		(?:phone|call|text|e mail|dm|fax) (?:in )?(?:your |us your )?orders?
		(?:external|third party) (?:store|shop|site|link|checkout)|stockists?
		(?:visit|find|see|shop with) us online|${GO_TO} (?:any|your local|the nearest) (?:boots|target|branch|${OTHER_SHOP})
		(?:call|text|dial|ring) (?:the|this) number|order ~4 by (?:mail|post)|(?:tap|click) (?:my|our) (?:name|avatar|picture|handle) ~3 ${LINK}
	`,
	innocent: phrases`
		(?:inspired by|from|in|through|on|over|to) the amazon(?! (?:store|shop|app|listing|page|site))
		(?:${SHOPPING}|${GO_TO}) ~3 amazon (?:rainforest|river|jungle|basin|green)
		swip(?:e|es|ing) up(?:wards?)? (?:along|from|toward|towards|across|over|onto|on|through) (?:the|your) (?:cheek|jaw|lash|brow|neck|temple|lid|root|chin)[a-z]{0,6}
		bio (?:based|degradable|plastic|resin) ~4 link
		swip(?:e|es|ing) up (?:the |any |every )?(?:crumbs|spills?|dust|mess|sauce|hummus)
		hit the links(?! (?:in|below|above))
		use (?:the|a|this) link to (?:join|connect|attach|clip|lengthen|extend|shorten) (?!(?:us|our|my|now)\b)[a-z]{1,12}
		(?:on|via|through) (?:${OWNER} )?(?:ikea (?:shel[fv]|desk|furniture)[a-z]{0,2}|google (?:home|nest|pixel)|amazon (?:echo|kindle))
	`,
};
