import { alcohol } from './alcohol';
import { audio } from './audio';
import { baby } from './baby';
import { bags } from './bags';
import { boxing } from './boxing';
import { breakfast } from './breakfast';
import { car } from './car';
import { cleaning } from './cleaning';
import { clothes } from './clothes';
import { coldDrinks } from './coldDrinks';
import { cosyHome } from './cosyHome';
import { deskTech } from './deskTech';
import { dogWalks } from './dogWalks';
import { drinkware } from './drinkware';
import { fragrance } from './fragrance';
import { gaming } from './gaming';
import { garden } from './garden';
import { general } from './general';
import { hairCare } from './hairCare';
import { hairStyling } from './hairStyling';
import { hotDrinks } from './hotDrinks';
import { jewellery } from './jewellery';
import { kitchen } from './kitchen';
import { makeup } from './makeup';
import { making } from './making';
import { nails } from './nails';
import { outdoors } from './outdoors';
import { pantry } from './pantry';
import { pets } from './pets';
import { phoneGear } from './phoneGear';
import { planning } from './planning';
import { running } from './running';
import { shoes } from './shoes';
import { skincare } from './skincare';
import { snacks } from './snacks';
import { sunCare } from './sunCare';
import { supplements } from './supplements';
import { tidyHome } from './tidyHome';
import { toys } from './toys';
import { training } from './training';
import { travel } from './travel';
import { yoga } from './yoga';
import type { Form, Shelf } from './types';

export const GENERAL_SHELF = general;

export const SHELVES: Shelf[] = [
	alcohol,
	audio,
	baby,
	bags,
	boxing,
	breakfast,
	car,
	cleaning,
	clothes,
	coldDrinks,
	cosyHome,
	deskTech,
	dogWalks,
	drinkware,
	fragrance,
	gaming,
	garden,
	general,
	hairCare,
	hairStyling,
	hotDrinks,
	jewellery,
	kitchen,
	makeup,
	making,
	nails,
	outdoors,
	pantry,
	pets,
	phoneGear,
	planning,
	running,
	shoes,
	skincare,
	snacks,
	sunCare,
	supplements,
	tidyHome,
	toys,
	training,
	travel,
	yoga,
];

export function namesOf(form: Form): string[] {
	return form.names.split(', ');
}
