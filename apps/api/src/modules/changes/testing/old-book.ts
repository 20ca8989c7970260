/** A test policy's files as they were before any change, by kind of import. */
export function oldBookOf(policy, asOf = policy.asOf) {
  const { number, term, vehicle, driver } = policy;
  const files = {
    policies: `policy_number,customer_id,holder_name,holder_email,type,status,street,city,state,zip,effective_date,expiry_date,id_card_eligible,amount_due,minimum_due,due_date,as_of
${number},${policy.customerId},Test Holder,${policy.holderEmail},auto,active,5 Test Lane,Hartford,CT,06103,${term.effective},${term.expires},true,120.00,40.00,${policy.dueDate},${asOf.toISOString()}`,
    vehicles: `policy_number,vin,year,make,model\n${number},${vehicle.vin},2019,Honda,Accord`,
    drivers: `policy_number,name,dob,licence_number,licence_state\n${number},${driver.name},${driver.dob},T98765432,CT`,
  };
  return Object.entries(files);
}
