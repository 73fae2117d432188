import {useNavigation} from '@react-navigation/native';
import type {Payslip} from '@/entities/payslip/model/payslip';

/** A payslip opens in its editor until its figures are confirmed. */
export function useOpenPayslip(): (payslip: Payslip) => void {
  const navigation = useNavigation();
  return payslip =>
    payslip.isConfirmed
      ? navigation.navigate('PayslipDetail', {payslipId: payslip.id})
      : navigation.navigate('PayslipEditor', {payslip});
}
