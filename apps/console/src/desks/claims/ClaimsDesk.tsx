import { Route, Routes } from 'react-router';
import { ClaimPage } from './ClaimPage';
import { QueuePage } from './QueuePage';

export function ClaimsDesk() {
  return (
    <Routes>
      <Route index element={<QueuePage />} />
      <Route path=":id" element={<ClaimPage />} />
    </Routes>
  );
}
