import {buildDriver} from '../../../dev/fake-api/responses/company';
import {searchDrivers} from './searchDrivers';

const drivers = [
  buildDriver({name: "Jack O'Brien"}),
  buildDriver({name: 'Linh Nguyễn', phone: '+61491570006', vehicle: null}),
];

it.each([
  ['obrien', "Jack O'Brien"],
  ['cx81', "Jack O'Brien"],
  ['nguyen linh ', 'Linh Nguyễn'],
  ['0491 570 006', 'Linh Nguyễn'],
  ['0491-570-006', 'Linh Nguyễn'],
  ['+61 (0)491 570 006', 'Linh Nguyễn'],
])('finds only the driver that "%s" identifies', (query, expectedName) => {
  expect(searchDrivers(drivers, query)).toMatchObject([{name: expectedName}]);
});
