/* global document, window */
import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {createBrowserDevice} from '../../web/device/index.js';
import {contract} from './contract.js';

const device = createBrowserDevice();
const root = createRoot(document.getElementById('root'));

function Part({name, props}) {
  const Component = device[name];
  const [changes, setChanges] = useState([]);
  const input = name.endsWith('Input') && {
    value: changes.at(-1),
    onChange: (value) => setChanges([...changes, value]),
  };
  return (
    <>
      <Component {...props} {...input} style={{width: 200, height: 48}} />
      <output>{JSON.stringify(changes)}</output>
    </>
  );
}

Object.assign(window, {
  contract,
  device,
  show: (name, props) => root.render(<Part name={name} props={props} />),
});
