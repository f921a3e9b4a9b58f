import type { RoomName } from '../../../../script/depiction';
import { lowTable } from '../pieces/furniture';
import { candle } from '../pieces/lamps';
import { nearPlant, smallPlant } from '../pieces/plants';
import { basket, carton, crockery, fruitBowl, jars, towels, vase } from '../pieces/things';
import type { Room } from './arrangement';
import { hall } from './hall';
import { kitchen } from './kitchen';
import { LIVING_ROOMS } from './living';
import { SLEEPING_ROOMS } from './sleeping';
import { suitcase, terminal } from './terminal';
import { gym, kettlebell, ring } from './training';
import { bathroom, utility } from './washing';
import { cafe, office, workshop } from './working';

export const ROOMS: Record<RoomName, Room> = {
	...LIVING_ROOMS,
	...SLEEPING_ROOMS,
	kitchen: { description: 'a kitchen', build: kitchen, near: [fruitBowl, smallPlant, jars].map(lowTable) },
	bathroom: { description: 'a bathroom', build: bathroom, near: [lowTable(towels), nearPlant, basket], steamy: true },
	hall: { description: 'a hall, by the front door', build: hall, near: [nearPlant, lowTable(vase), basket] },
	utility: { description: 'a laundry room', build: utility, near: [basket] },
	workshop: { description: 'a garage workshop', build: workshop, near: [carton, lowTable(jars)] },
	office: { description: 'an office above the city', build: office, near: [nearPlant] },
	cafe: { description: 'a cafe and bar', build: cafe, near: [candle, crockery].map(lowTable) },
	gym: { description: 'a gym with factory windows', build: gym, near: [kettlebell] },
	ring: { description: 'a boxing ring', build: ring, near: [kettlebell] },
	terminal: { description: 'an airport terminal', build: terminal, near: [suitcase] },
};
