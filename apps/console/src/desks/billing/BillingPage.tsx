import { Route, Routes } from 'react-router';
import { PaymentList } from './PaymentList';
import { PaymentPage } from './PaymentPage';

export default function BillingPage() {
  return (
    <Routes>
      <Route index element={<PaymentList />} />
      <Route path=":id" element={<PaymentPage />} />
    </Routes>
  );
}
