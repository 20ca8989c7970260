import type { Guide, GuideName } from './guide';

export const es: Record<GuideName, Guide> = {
  crash: {
    title: 'Después de un choque',
    summary: 'Los primeros diez minutos y el día siguiente',
    warning:
      'Llame al 911 si hay heridos, huele a combustible o un conductor parece ebrio o agresivo.',
    steps: [
      {
        title: 'Deténgase y salga del tráfico',
        text: 'Encienda las luces de emergencia. Si no hay heridos y el auto funciona, oríllese o entre en una calle lateral. Espere lejos de la vía, nunca entre los autos.',
      },
      {
        title: 'Llame a la policía',
        text: 'Los estados exigen un informe cuando hay heridos o los daños superan cierto monto. Si no llega un oficial, pregunte cómo presentarlo usted. Anote el número del informe.',
      },
      {
        title: 'Intercambie datos',
        text: 'Pida al otro conductor su nombre, teléfono, placa, aseguradora y número de póliza. Lo más rápido es fotografiar su tarjeta de seguro. Pida un teléfono a los testigos antes de que se vayan.',
      },
      {
        title: 'Limítese a los hechos',
        text: 'Sea amable, pero no discuta de quién fue la culpa, no acepte dinero ni firme nada que no sea de la policía. Si el otro conductor huye, no lo siga: anote la placa y llame al 911.',
      },
      {
        title: 'Tome fotos antes de que llegue la grúa',
        text: 'Fotografíe todo el lugar, cada auto desde sus esquinas, los daños de cerca y las señales, los semáforos o las marcas de frenado.',
      },
      {
        title: 'Decida adónde va su auto',
        text: 'Use una grúa que haya llamado usted o la policía. Pida el nombre y la dirección del depósito, pues se cobra por día. Llévese las llaves y los objetos de valor.',
      },
      {
        title: 'Repórtelo y vigile cómo se siente',
        text: 'Reporte el reclamo hoy, aunque la culpa no haya sido suya. Las lesiones de cuello y cabeza pueden tardar uno o dos días en notarse: vaya al médico si algo le duele. Pregunte al fabricante de la silla infantil si debe cambiarla.',
      },
    ],
  },
  breakdown: {
    title: 'Si su auto se descompone',
    summary: 'Cómo estar a salvo hasta que llegue ayuda',
    warning: 'Llame al 911 si quedó detenido en un carril, un puente o un túnel.',
    steps: [
      {
        title: 'Aléjese de la vía todo lo que pueda',
        text: 'Encienda las luces de emergencia y avance hasta una salida o la orilla derecha. Si revienta una llanta, mantenga el volante recto y suelte el acelerador. No frene de golpe.',
      },
      {
        title: 'Haga que el auto se vea',
        text: 'Ponga el freno de mano y deje las luces de emergencia encendidas. De noche, encienda también la luz interior.',
      },
      {
        title: 'Espere en el lugar más seguro',
        text: 'Si hay una barrera de protección, salga por la puerta opuesta al tráfico y espere detrás de ella. Si no, quédese en el auto con el cinturón puesto. Nunca cruce una autopista a pie.',
      },
      {
        title: 'Diga exactamente dónde está',
        text: 'Indique la carretera, en qué sentido iba y la última salida o marcador de milla. Avise si hay niños, mascotas o necesidades médicas.',
      },
      {
        title: 'Evite las reparaciones peligrosas',
        text: 'No cambie una llanta del lado del tráfico ni abra un radiador caliente. Si hay nieve, despeje el tubo de escape antes de encender el motor para calentarse.',
      },
      {
        title: 'Compruebe quién llegó',
        text: 'Antes de bajar, pida al conductor el nombre de la empresa y su referencia del servicio. Hable con desconocidos sin abrir la puerta.',
      },
    ],
  },
  theft: {
    title: 'Robo',
    summary: 'Le robaron el auto o algo de su interior',
    warning:
      'Nunca enfrente a un ladrón ni vaya por su auto, aunque pueda rastrearlo. Dé la ubicación a la policía.',
    steps: [
      {
        title: 'Descarte que se lo haya llevado la grúa',
        text: 'Revise las señales de estacionamiento, llame al depósito municipal y pregunte a quien tenga otra llave.',
      },
      {
        title: 'Denúncielo a la policía',
        text: 'Le pedirán placa, marca, modelo, color y VIN. El VIN está en su tarjeta de seguro. Guarde el número del informe: hace falta para el reclamo.',
      },
      {
        title: 'Si forzaron el auto, déjelo como está',
        text: 'Fotografíe el vidrio o la cerradura antes de limpiar, y anote lo que falta, con números de serie si los tiene.',
      },
      {
        title: 'Proteja su hogar y sus cuentas',
        text: 'Cancele las tarjetas, los pases de peaje y los controles de garaje que había dentro. Si se llevaron las llaves de su casa, cambie las cerraduras.',
      },
      {
        title: 'Reporte el reclamo',
        text: 'El auto entra en la cobertura integral, si la tiene. Sus pertenencias suelen entrar en una póliza de hogar o de inquilino. Avise también a su prestamista o arrendadora.',
      },
      {
        title: 'Si el auto aparece',
        text: 'Llame a la policía antes de tocarlo o conducirlo, porque sigue figurando como robado. Luego avise a su ajustador.',
      },
    ],
  },
  'burst-pipe': {
    title: 'Tubería rota o fuga',
    summary: 'Corte el agua y limite los daños',
    warning:
      'No pise agua que haya llegado a enchufes, cables o al panel eléctrico, ni se ponga bajo un techo abombado.',
    steps: [
      {
        title: 'Cierre la llave de paso',
        text: 'Suele estar donde la tubería entra a la casa, cerca del calentador o junto al medidor. Gire la rueda a la derecha, o la palanca un cuarto de vuelta.',
      },
      {
        title: 'Corte la luz de los cuartos mojados',
        text: 'Use los interruptores solo si llega a ellos por un piso seco. Si no, llame a la compañía eléctrica. Apague también el calentador de agua.',
      },
      {
        title: 'Vacíe las tuberías',
        text: 'Abra las llaves y descargue los inodoros para que el agua restante se vaya por el desagüe. Nunca descongele una tubería con una llama.',
      },
      {
        title: 'Tome fotos y luego seque',
        text: 'Fotografíe el origen y cada cuarto mojado. Después retire lo que pueda y empiece a secar. El moho puede aparecer en uno o dos días.',
      },
      {
        title: 'Llame a un plomero y guarde la pieza rota',
        text: 'Haga las reparaciones que eviten más daños y guarde los recibos. Deje las definitivas para cuando su ajustador haya visto los daños.',
      },
    ],
  },
  fire: {
    title: 'Incendio en casa',
    summary: 'Cómo salir y qué hacer después',
    warning:
      'Salga, quédese afuera y llame al 911. No regrese por nada ni por nadie: avise a los bomberos.',
    steps: [
      {
        title: 'Use la salida segura más cercana',
        text: 'Agáchese por debajo del humo. Toque cada puerta antes de abrirla y ciérrela al pasar. Use las escaleras, no el ascensor.',
      },
      {
        title: 'Si no puede salir',
        text: 'Cierre la puerta y tape las rendijas con tela. Diga al 911 en qué cuarto está y haga señales por una ventana.',
      },
      {
        title: 'Hágase revisar',
        text: 'El humo puede causar daños que se notan horas después. Enfríe las quemaduras con agua fresca corriente, sin hielo.',
      },
      {
        title: 'Espere la autorización',
        text: 'Entre solo cuando los bomberos lo permitan, y deje que las compañías reconecten el gas y la luz. Pida el número del informe del incendio.',
      },
      {
        title: 'Llámenos si necesita alojamiento',
        text: 'Muchas pólizas de hogar pagan los gastos adicionales mientras no pueda vivir en su casa. Guarde los recibos de hotel, comida y ropa.',
      },
      {
        title: 'Proteja la casa y anote lo perdido',
        text: 'Haga tapar las aberturas. Fotografíe cada cuarto y conserve lo dañado hasta que lo vea su ajustador. Deseche los alimentos y medicinas expuestos al calor o al humo.',
      },
    ],
  },
  storm: {
    title: 'Daños por tormenta',
    summary: 'Viento, granizo, árboles caídos e inundación',
    warning:
      'Suponga que todo cable caído tiene corriente y manténgase lejos. Si huele a gas, salga primero y luego llame al 911.',
    steps: [
      {
        title: 'Refúgiese hasta que pase',
        text: 'Con viento fuerte, vaya al sótano o a un cuarto interior del piso más bajo. Si hay inundación, busque un lugar alto. Nunca cruce el agua a pie ni en auto.',
      },
      {
        title: 'Use los generadores solo al aire libre',
        text: 'Póngalos al menos a 20 pies de puertas, ventanas y rejillas, y nunca en un garaje. Sus gases no huelen y pueden matar en minutos.',
      },
      {
        title: 'Revise desde el suelo',
        text: 'No suba al techo. Fotografíe tejas, paredes, ventanas, árboles caídos y el agua que haya entrado. Anote la fecha y la hora de la tormenta.',
      },
      {
        title: 'Evite que entre más agua',
        text: 'Haga cubrir los huecos con lona o tablas y guarde los recibos. Deje las reparaciones definitivas para cuando su ajustador haya visto los daños.',
      },
      {
        title: 'Desconfíe de contratistas que tocan a su puerta',
        text: 'Compruebe su licencia y pida presupuestos por escrito. No pague todo por adelantado ni ceda su reclamo.',
      },
      {
        title: 'Repórtelo en la póliza correcta',
        text: 'Los daños a un auto van en la póliza de auto, aunque estuviera en el garaje. Una inundación suele requerir una póliza aparte. Si tiene dudas, repórtelo y se lo diremos.',
      },
    ],
  },
};
