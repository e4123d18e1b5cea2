export * from './formSchema';
export * from './formValues';
export * from './measurementInput';
export * from './profileAnswers';
export * from './targetOutlook';
export * from './trainingMeal';
