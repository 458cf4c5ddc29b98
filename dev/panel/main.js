import {createRoot} from 'react-dom/client';
import Simulator from './Simulator';

createRoot(document.getElementById('root')).render(<Simulator />);
