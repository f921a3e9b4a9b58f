import { alcohol } from './alcohol';
import { audio } from './audio';
import { baby } from './baby';
import { bags } from './bags';
import { bath } from './bath';
import { bodyCare } from './bodyCare';
import { books } from './books';
import { boxing } from './boxing';
import { breakfast } from './breakfast';
import { camping } from './camping';
import { candles } from './candles';
import { car } from './car';
import { chargers } from './chargers';
import { cleaning } from './cleaning';
import { clothes } from './clothes';
import { coldDrinks } from './coldDrinks';
import { cookware } from './cookware';
import { cosyHome } from './cosyHome';
import { decor } from './decor';
import { deskTech } from './deskTech';
import { dinners } from './dinners';
import { dogWalks } from './dogWalks';
import { drinkware } from './drinkware';
import { faceCare } from './faceCare';
import { fragrance } from './fragrance';
import { gaming } from './gaming';
import { garden } from './garden';
import { general } from './general';
import { hairCare } from './hairCare';
import { hairStyling } from './hairStyling';
import { hiking } from './hiking';
import { hotDrinks } from './hotDrinks';
import { jewellery } from './jewellery';
import { kitchenTools } from './kitchenTools';
import { laundry } from './laundry';
import { lips } from './lips';
import { makeup } from './makeup';
import { making } from './making';
import { nails } from './nails';
import { petFood } from './petFood';
import { pets } from './pets';
import { phoneCases } from './phoneCases';
import { phoneMounts } from './phoneMounts';
import { planning } from './planning';
import { running } from './running';
import { sauces } from './sauces';
import { shoes } from './shoes';
import { smartwatches } from './smartwatches';
import { snacks } from './snacks';
import { storage } from './storage';
import { sunCare } from './sunCare';
import { supplements } from './supplements';
import { tools } from './tools';
import { toys } from './toys';
import { training } from './training';
import { travel } from './travel';
import { wallets } from './wallets';
import { yoga } from './yoga';
import type { Form, Shelf } from './types';

export const GENERAL_SHELF = general;

export const SHELVES: Shelf[] = [
	alcohol,
	audio,
	baby,
	bags,
	bath,
	bodyCare,
	books,
	boxing,
	breakfast,
	camping,
	candles,
	car,
	chargers,
	cleaning,
	clothes,
	coldDrinks,
	cookware,
	cosyHome,
	decor,
	deskTech,
	dinners,
	dogWalks,
	drinkware,
	faceCare,
	fragrance,
	gaming,
	garden,
	general,
	hairCare,
	hairStyling,
	hiking,
	hotDrinks,
	jewellery,
	kitchenTools,
	laundry,
	lips,
	makeup,
	making,
	nails,
	petFood,
	pets,
	phoneCases,
	phoneMounts,
	planning,
	running,
	sauces,
	shoes,
	smartwatches,
	snacks,
	storage,
	sunCare,
	supplements,
	tools,
	toys,
	training,
	travel,
	wallets,
	yoga,
];

export function namesOf(form: Form): string[] {
	return form.names.split(', ');
}
