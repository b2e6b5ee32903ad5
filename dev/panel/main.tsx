import { createRoot } from 'react-dom/client';
import { getElement } from '../pages/getElement';
import { PreviewPage } from './PreviewPage';

createRoot(getElement('preview')).render(<PreviewPage />);
