import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import {createRoot} from 'react-dom/client';
import App from '../src/App.js';
import './page.css';

/** Shows the app in the page's #root. Takes App's props. */
export function mount(props) {
  createRoot(document.getElementById('root')).render(<App {...props} />);
}
