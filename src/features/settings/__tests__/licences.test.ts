import {dependencies} from '../../../../package.json';
import LICENCES from '../../../assets/licences.json';

it('lists every dependency that ships', () => {
  const listedNames = LICENCES.flatMap(({components}) =>
    components.map(({name}) => name),
  );
  const missingNames = Object.keys(dependencies).filter(
    name => name !== 'patch-package' && !listedNames.includes(name),
  );
  expect(missingNames).toEqual([]);
});
