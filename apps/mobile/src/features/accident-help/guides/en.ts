import type { Guide, GuideName } from './guide';

export const en: Record<GuideName, Guide> = {
  crash: {
    title: 'After a crash',
    summary: 'The first ten minutes, and the day after',
    warning:
      'Call 911 if anyone is hurt, you smell fuel, or a driver seems impaired or threatening.',
    steps: [
      {
        title: 'Stop, and get out of traffic',
        text: 'Turn on your hazard lights. If nobody is hurt and the car moves, pull onto the shoulder or into a side street. Wait well away from the road, never between the cars.',
      },
      {
        title: 'Call the police',
        text: 'States require a report when someone is hurt or the damage passes a set amount. If no officer comes, ask how to file one yourself. Write down the report number.',
      },
      {
        title: 'Exchange details',
        text: 'Get the other driver’s name, phone, plate, insurer and policy number. A photo of their insurance card is quickest. Ask witnesses for a phone number before they leave.',
      },
      {
        title: 'Stick to the facts',
        text: 'Be kind, but do not argue about fault, take cash, or sign anything except for the police. If the other driver leaves, do not follow: note the plate and call 911.',
      },
      {
        title: 'Photograph before the cars are towed',
        text: 'Take the whole scene, each car from its corners, the damage up close, and any signs, signals or skid marks.',
      },
      {
        title: 'Choose where your car goes',
        text: 'Use a tow truck that you or the police called. Get the yard’s name and address, since storage is charged by the day. Take your keys and valuables.',
      },
      {
        title: 'Report it, and watch how you feel',
        text: 'Report the claim today, even if the crash was not your fault. Neck and head injuries can take a day or two to show, so see a doctor if anything hurts. Ask the maker of any child seat whether it must be replaced.',
      },
    ],
  },
  breakdown: {
    title: 'If you break down',
    summary: 'Staying safe until help arrives',
    warning: 'Call 911 if you are stopped in a traffic lane, on a bridge or in a tunnel.',
    steps: [
      {
        title: 'Get as far off the road as you can',
        text: 'Turn on your hazard lights and coast to an exit or the right shoulder. If a tire blows, hold the wheel straight and ease off the gas. Do not brake hard.',
      },
      {
        title: 'Make the car easy to see',
        text: 'Set the parking brake and leave the hazard lights on. At night, turn on the inside light too.',
      },
      {
        title: 'Choose the safest place to wait',
        text: 'If there is a barrier to stand behind, leave by the door away from traffic and wait there. If not, stay in the car with your seat belt on. Never cross a highway on foot.',
      },
      {
        title: 'Say exactly where you are',
        text: 'Give the road, your direction, and the last exit or mile marker. Mention children, pets or medical needs.',
      },
      {
        title: 'Leave risky repairs alone',
        text: 'Do not change a tire on the traffic side, or open a hot radiator. In snow, clear the tailpipe before you run the engine for heat.',
      },
      {
        title: 'Check who has come',
        text: 'Ask the driver for the company’s name and your dispatch reference before you get out. Talk to strangers through a closed door.',
      },
    ],
  },
  theft: {
    title: 'Theft or break-in',
    summary: 'A stolen car, or things taken from it',
    warning:
      'Never confront a thief or go after your car, even if you can track it. Give its position to the police.',
    steps: [
      {
        title: 'Rule out a tow',
        text: 'Look for parking signs, call the local impound lot, and ask anyone else who has a key.',
      },
      {
        title: 'Report it to the police',
        text: 'They need the plate, make, model, color and VIN. The VIN is on your insurance ID card. Keep the report number: a theft claim needs it.',
      },
      {
        title: 'Leave a break-in as you found it',
        text: 'Photograph the broken glass or lock before you clean up, and list what is missing, with serial numbers if you have them.',
      },
      {
        title: 'Protect your home and accounts',
        text: 'Cancel any cards, toll tags and garage remotes that were inside. If your house keys went with the car, change the locks.',
      },
      {
        title: 'Report the claim',
        text: 'The car itself falls under comprehensive coverage, if you have it. Belongings inside usually fall under a home or renters policy. Tell your lender or leasing company too.',
      },
      {
        title: 'If the car turns up',
        text: 'Call the police before you touch or drive it, since it is still listed as stolen. Then tell your claims handler.',
      },
    ],
  },
  'burst-pipe': {
    title: 'Burst pipe or leak',
    summary: 'Stop the water, then limit the damage',
    warning:
      'Stay out of water that has reached outlets, cords or the electrical panel, and out from under a sagging ceiling.',
    steps: [
      {
        title: 'Shut off the main valve',
        text: 'It is usually where the water line enters the house, near the water heater, or at the meter. Turn a wheel clockwise, or a lever a quarter turn.',
      },
      {
        title: 'Cut the power to wet rooms',
        text: 'Use the breakers only if you can reach them from a dry floor. Otherwise call the power company. Turn off the water heater too.',
      },
      {
        title: 'Drain the pipes',
        text: 'Open the faucets and flush the toilets, so that what is left runs down a drain. Never thaw a frozen pipe with a flame.',
      },
      {
        title: 'Photograph, then dry',
        text: 'Take pictures of the source and of every wet room. Then move what you can and start drying. Mold can begin within a day or two.',
      },
      {
        title: 'Call a plumber, and keep the broken part',
        text: 'Make the repairs that stop further damage, and keep the receipts. Leave permanent repairs until your handler has seen the damage.',
      },
    ],
  },
  fire: {
    title: 'Fire at home',
    summary: 'Getting out, and what comes after',
    warning:
      'Get out, stay out, and call 911 from outside. Do not go back for anyone or anything: tell the firefighters.',
    steps: [
      {
        title: 'Leave by the nearest safe way',
        text: 'Stay low under smoke. Feel a door before you open it, and close it behind you. Take the stairs, not the elevator.',
      },
      {
        title: 'If you cannot get out',
        text: 'Close the door and block the gaps with cloth. Tell 911 which room you are in, and signal from a window.',
      },
      {
        title: 'Get checked',
        text: 'Smoke can do harm that shows hours later. Cool a burn under cool running water, and do not use ice.',
      },
      {
        title: 'Wait for the all clear',
        text: 'Go back in only when the fire department says so, and leave the gas and power for the utilities to turn on. Ask for the fire report number.',
      },
      {
        title: 'Call us about a place to stay',
        text: 'Many home policies pay extra living costs while you cannot live at home. Keep receipts for lodging, meals and clothes.',
      },
      {
        title: 'Secure the home, and list what was lost',
        text: 'Have openings boarded up. Photograph each room, and keep damaged things until your handler has seen them. Throw out food and medicine that heat or smoke reached.',
      },
    ],
  },
  storm: {
    title: 'Storm damage',
    summary: 'Wind, hail, fallen trees and floodwater',
    warning:
      'Treat every fallen wire as live, and stay far from it. If you smell gas, leave first and then call 911.',
    steps: [
      {
        title: 'Shelter until it has passed',
        text: 'In high wind, go to a basement or an inside room on the lowest floor. In a flood, go to higher ground. Never walk or drive through floodwater.',
      },
      {
        title: 'Run generators outdoors only',
        text: 'Keep them at least 20 feet from doors, windows and vents, and never in a garage. Their fumes have no smell and can kill in minutes.',
      },
      {
        title: 'Look from the ground',
        text: 'Stay off the roof. Photograph shingles, siding, windows, fallen trees and any water inside. Note the date and time of the storm.',
      },
      {
        title: 'Keep the weather out',
        text: 'Have holes covered with a tarp or boards, and keep the receipts. Leave permanent repairs until your handler has seen the damage.',
      },
      {
        title: 'Be wary of door-to-door contractors',
        text: 'Check the license, and get estimates in writing. Do not pay in full up front, or sign over your claim.',
      },
      {
        title: 'Report it under the right policy',
        text: 'Damage to a car goes on your auto policy, even if it was in the garage. Rising floodwater usually needs a separate flood policy. If you are unsure, report it and we will tell you.',
      },
    ],
  },
};
