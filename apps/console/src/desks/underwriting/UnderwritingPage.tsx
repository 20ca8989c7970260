import { Route, Routes } from 'react-router';
import { Queue } from './Queue';
import { RequestPage } from './RequestPage';

export default function UnderwritingPage() {
  return (
    <Routes>
      <Route index element={<Queue />} />
      <Route path=":id" element={<RequestPage />} />
    </Routes>
  );
}
