name: Idea
description: Something that Spareroll could do better for your home.
labels: [enhancement]
body:
  - type: textarea
    id: problem
    attributes:
      label: What is hard today?
      description: Say a little about the home, and who uses the app there.
    validations:
      required: true
  - type: textarea
    id: idea
    attributes:
      label: What would help?
