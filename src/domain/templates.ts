import { ISO_WEEKDAYS } from './dates';

// These ids are stored in families' data and must never change. Each `key` names a catalog entry.

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const WEEKEND_DAYS = [6, 7];

export const templateFolderIds = {
  morning: '21ed2894-19db-4f9e-b489-26ca062a4268',
  afterSchool: '11e8f456-9a9f-4a57-8e16-41c1733373dc',
  evening: '14376683-1660-4e7f-82a7-37a669a89dea',
  household: '93d29a37-574c-455d-995b-f7d0afb7ea79',
  adults: '2a10b603-7419-4bb2-b3e2-16ce521494dc',
  treats: 'dd502d72-97c8-4499-b8e3-0b5cc539caef',
  sharedTime: 'fc96ec41-3388-41a1-8a84-791ebc41be18',
  outings: 'bc2dd49e-4db7-45f5-b0f4-045910773fe0',
} as const;

// prettier-ignore
export const missionTemplates = [
  { id: 'e412a6cd-4a00-4a6b-ad45-5bf4f90661d6', key: 'brushTeeth', folderKey: 'morning', emoji: '🪥', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'd9a655dd-e801-40e0-89b3-018d7e3c24f8', key: 'makeBed', folderKey: 'morning', emoji: '🛏️', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '70297070-fa6b-4345-9fec-69fb8db57fcc', key: 'getDressed', folderKey: 'morning', emoji: '👕', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '6a035846-3a25-4e88-85f2-dc0cc608b56b', key: 'eatBreakfast', folderKey: 'morning', emoji: '🥣', points: 3, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'd1fd7bf6-d70c-4132-aaca-1801d39fe505', key: 'packSchoolBag', folderKey: 'morning', emoji: '🎒', points: 5, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: '88ad9edb-0778-4e11-9d42-a84bdc7043aa', key: 'leaveOnTime', folderKey: 'morning', emoji: '⏰', points: 5, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: 'bc296ce8-e213-41e8-b231-c1eff5b242bc', key: 'homework', folderKey: 'afterSchool', emoji: '📚', points: 10, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: '3c40c741-bfd9-4d26-94fa-65e615ee0104', key: 'storeShoes', folderKey: 'afterSchool', emoji: '👟', points: 3, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: '26f02bd7-6270-44f8-977d-0e46ff56a05b', key: 'emptyLunchBox', folderKey: 'afterSchool', emoji: '🥪', points: 3, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: '7a02b39e-eb4f-4096-900f-e251cec5aeb4', key: 'read', folderKey: 'afterSchool', emoji: '📖', points: 10, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '928a8b4f-7c3c-4706-aa81-02ac804abf87', key: 'practiceMusic', folderKey: 'afterSchool', emoji: '🎹', points: 10, audience: 'children', weekdays: SCHOOL_DAYS },
  { id: '6d4418a1-2ec0-4f5e-b10b-ea6eec428e0e', key: 'playOutside', folderKey: 'afterSchool', emoji: '⚽', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'd4fa1046-13ee-447b-ab8d-bc0291d97dc5', key: 'tidyToys', folderKey: 'evening', emoji: '🧸', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'e67ecbc9-441d-43bc-8f2e-4d1d3297a561', key: 'takeBath', folderKey: 'evening', emoji: '🛁', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '889d8ad8-e0ac-4eac-97fe-685f43548558', key: 'wearPajamas', folderKey: 'evening', emoji: '🌙', points: 3, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'b04ca43f-c676-4973-bd05-92a7e4030196', key: 'brushTeethAtNight', folderKey: 'evening', emoji: '🦷', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '9d5774fd-50e7-4844-929a-8f62c3b7fd46', key: 'prepareClothes', folderKey: 'evening', emoji: '🧦', points: 3, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'd2aebe64-bede-4a66-80a2-5c55f472d1a8', key: 'sleepOnTime', folderKey: 'evening', emoji: '😴', points: 10, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'abed45ae-9a45-4043-88f7-04972cb10b92', key: 'setTable', folderKey: 'household', emoji: '🍽️', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '0dafb616-e4b5-46c1-99bd-28bb443d363b', key: 'clearTable', folderKey: 'household', emoji: '🧽', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: 'ee6d20ee-ea8b-4d09-b3aa-38918164f137', key: 'feedPet', folderKey: 'household', emoji: '🐾', points: 5, audience: 'children', weekdays: ISO_WEEKDAYS },
  { id: '34bcffdd-7b90-43da-b361-65a3f01f0ce1', key: 'waterPlants', folderKey: 'household', emoji: '🌱', points: 5, audience: 'children', weekdays: [3, 7] },
  { id: '9765efe1-a5bb-4a47-9808-f84029c9011f', key: 'sortLaundry', folderKey: 'household', emoji: '🧺', points: 10, audience: 'children', weekdays: WEEKEND_DAYS },
  { id: '29c17582-f815-4060-9823-ddbb1fbe64de', key: 'cleanRoom', folderKey: 'household', emoji: '🧹', points: 15, audience: 'children', weekdays: [6] },
  { id: '20d26f5c-dd42-4ab8-9abb-77c4f65d8144', key: 'exercise', folderKey: 'adults', emoji: '🏃', points: 10, audience: 'adults', weekdays: ISO_WEEKDAYS },
  { id: 'e9422f69-e0a3-482a-9ae2-4893fb68f68b', key: 'phoneFreeDinner', folderKey: 'adults', emoji: '📵', points: 5, audience: 'adults', weekdays: ISO_WEEKDAYS },
  { id: '9b07294f-39b7-40bb-82a8-6f70a9e491c8', key: 'readStory', folderKey: 'adults', emoji: '🦉', points: 5, audience: 'adults', weekdays: ISO_WEEKDAYS },
  { id: 'f2f3898c-8f68-4d0f-a7d5-f05825cd1616', key: 'playTogether', folderKey: 'adults', emoji: '🧩', points: 10, audience: 'adults', weekdays: ISO_WEEKDAYS },
  { id: 'cbc1247f-f2ba-45ef-8f6d-4ef4c7206a91', key: 'meditate', folderKey: 'adults', emoji: '🧘', points: 5, audience: 'adults', weekdays: ISO_WEEKDAYS },
  { id: '1a5c6e06-510d-4a5f-987b-001f9c6a8544', key: 'sleepEarly', folderKey: 'adults', emoji: '💤', points: 5, audience: 'adults', weekdays: ISO_WEEKDAYS },
] as const;

// prettier-ignore
export const wishTemplates = [
  { id: '1340b054-9472-434a-957a-2a24997e0a0b', key: 'iceCream', folderKey: 'treats', emoji: '🍦', cost: 30 },
  { id: '61e2661d-20d7-4163-9295-8f6d27dc6957', key: 'pickFilm', folderKey: 'treats', emoji: '🎬', cost: 40 },
  { id: 'b2e9fbfa-d7ba-46a4-af74-ef8ed01ad32e', key: 'pickDinner', folderKey: 'treats', emoji: '🍕', cost: 50 },
  { id: '1514064b-d68f-408c-992d-8975d47d57ce', key: 'lateBedtime', folderKey: 'treats', emoji: '🌟', cost: 60 },
  { id: '28fa99b5-41da-411c-aef7-02ddb1a730a8', key: 'extraStory', folderKey: 'sharedTime', emoji: '📖', cost: 20 },
  { id: 'b00e99cd-8437-453d-b2c6-a82512a13aa1', key: 'boardGame', folderKey: 'sharedTime', emoji: '🎲', cost: 40 },
  { id: '5b8ddfc8-0d5c-44ad-adcc-c9dacb8c87e1', key: 'baking', folderKey: 'sharedTime', emoji: '🧁', cost: 60 },
  { id: '5600a6a1-bcb8-428f-a501-9dbed40e48f7', key: 'blanketFort', folderKey: 'sharedTime', emoji: '🏰', cost: 60 },
  { id: '1409692c-78b2-4232-b644-8867d1acc9ab', key: 'bikeRide', folderKey: 'sharedTime', emoji: '🚲', cost: 80 },
  { id: '0172c00d-a0ce-4d80-98e3-02c891367972', key: 'swimmingPool', folderKey: 'outings', emoji: '🏊', cost: 150 },
  { id: '6d71983d-dc14-4ff2-afa7-118df00bd4b7', key: 'picnic', folderKey: 'outings', emoji: '🧺', cost: 150 },
  { id: '06991f68-2094-4185-a601-9df8c7de8d86', key: 'sleepover', folderKey: 'outings', emoji: '⛺', cost: 250 },
] as const;
